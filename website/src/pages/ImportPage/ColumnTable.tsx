import type { ColumnMapping } from '@vitrine/client';
import { IMPORT_TARGET_OPTIONS } from '@vitrine/domain';
import { arrowForward } from 'ionicons/icons';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/Field';
import { Icon } from '../../components/Icon';
import styles from './ColumnTable.module.css';

export function ColumnTable({ mapping }: { mapping: ColumnMapping }) {
  return (
    <Card>
      <table className={styles.columns}>
        <thead>
          <tr>
            <th scope="col">Your column</th>
            <td />
            <th scope="col">Goes into</th>
          </tr>
        </thead>
        <tbody>
          {mapping.table.columns.map(({ index, label, sampleValue }) => (
            <tr key={index}>
              <th scope="row">
                {label}
                <p>{sampleValue ?? 'No values'}</p>
              </th>
              <td>
                <Icon icon={arrowForward} />
              </td>
              <td>
                <SelectField
                  label={`${label} goes into`}
                  isLabelHidden
                  options={IMPORT_TARGET_OPTIONS}
                  value={mapping.settings.targets[index] ?? 'skip'}
                  onChange={(target) => mapping.setTarget(index, target)}
                />
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </Card>
  );
}
