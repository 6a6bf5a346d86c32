import { useFormatters } from '@vitrine/client';
import { formatChartBar, type Chart } from '@vitrine/domain';
import { useState, type CSSProperties } from 'react';
import { Link } from 'react-router';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { createListUrl } from '../../navigation/urls';
import styles from './ChartCard.module.css';
import { FilterLink } from './FilterLink';

const COLLAPSED_ROW_COUNT = 7;

interface ChartCardProps {
  chart: Chart;
  direction?: 'rows' | 'columns';
}

/** A bar chart in which each bar links to the dolls behind it. */
export function ChartCard({ chart, direction = 'rows' }: ChartCardProps) {
  const { formatMoney } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = direction === 'rows' && chart.bars.length > COLLAPSED_ROW_COUNT;
  const bars = isCollapsible && !isExpanded ? chart.bars.slice(0, COLLAPSED_ROW_COUNT) : chart.bars;

  return (
    <Card title={chart.title} aside={chart.caption}>
      {bars.length > 0 && (
        <ul className={styles[direction]}>
          {bars.map((bar) => {
            const { valueText, description } = formatChartBar(chart, bar, formatMoney);
            const fraction = bar.value / Math.max(chart.maxValue, 1);
            return (
              <li key={bar.label}>
                <Link
                  to={createListUrl('owned', { filters: [bar.filter] })}
                  title={description}
                  data-is-longest={fraction === 1}
                  style={{ '--fraction': fraction } as CSSProperties}
                >
                  <span className="visually-hidden">{description}</span>
                  <span className={styles.label} aria-hidden>
                    {direction === 'rows' ? bar.label : bar.shortLabel}
                  </span>
                  <span className={styles.bar} />
                  <b aria-hidden>{valueText}</b>
                </Link>
              </li>
            );
          })}
        </ul>
      )}
      {isCollapsible && (
        <Button
          variant="text"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? 'Show fewer' : `Show all ${chart.bars.length.toLocaleString()}`}
        </Button>
      )}
      {chart.missingValues && <FilterLink {...chart.missingValues} />}
    </Card>
  );
}
