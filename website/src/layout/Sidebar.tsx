import { useCollectionStatus, useItems } from '@vitrine/client';
import {
  albums,
  albumsOutline,
  heart,
  heartOutline,
  settings,
  settingsOutline,
  statsChart,
  statsChartOutline,
} from 'ionicons/icons';
import { Link, NavLink } from 'react-router';
import appIconUrl from '../assets/app-icon.svg';
import { AccountSummary } from '../components/AccountSummary';
import { Icon } from '../components/Icon';
import { createListUrl } from '../navigation/urls';
import { BrandShortcuts } from './BrandShortcuts';
import styles from './Sidebar.module.css';

/** The site's navigation. In a narrow window it is a tab bar. */
export function Sidebar() {
  const isReady = useCollectionStatus() === 'ready';
  const ownedCount = useItems('owned').length;
  const wishlistCount = useItems('wishlist').length;

  return (
    <header className={styles.sidebar}>
      <Link to={createListUrl('owned')} className={styles.logo}>
        <img src={appIconUrl} alt="" />
        Vitrine
      </Link>
      <nav aria-label="Main" className={styles.pages}>
        <PageLink
          to={createListUrl('owned')}
          label="Collection"
          icons={[albumsOutline, albums]}
          count={isReady ? ownedCount : undefined}
        />
        <PageLink
          to={createListUrl('wishlist')}
          label="Wishlist"
          icons={[heartOutline, heart]}
          count={isReady ? wishlistCount : undefined}
        />
        <PageLink to="/insights" label="Insights" icons={[statsChartOutline, statsChart]} />
        <PageLink to="/settings" label="Settings" icons={[settingsOutline, settings]} />
      </nav>
      {isReady && <BrandShortcuts />}
      <div className={styles.account}>
        <AccountSummary />
      </div>
    </header>
  );
}

interface PageLinkProps {
  to: string;
  label: string;
  icons: [inactive: string, active: string];
  count?: number;
}

function PageLink({ to, label, icons: [inactiveIcon, activeIcon], count }: PageLinkProps) {
  return (
    <NavLink to={to} className={styles.link}>
      {({ isActive }) => (
        <>
          <span className={styles.icon}>
            <Icon icon={isActive ? activeIcon : inactiveIcon} />
          </span>
          <span className={styles.label}>{label}</span>
          {count !== undefined && <small>{count.toLocaleString()}</small>}
        </>
      )}
    </NavLink>
  );
}
