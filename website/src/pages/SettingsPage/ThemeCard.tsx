import { useConnection, useHasPack, useSession, useThemeId } from '@vitrine/client';
import { FREE_THEME_ID } from '@vitrine/domain';
import { themes } from '@vitrine/theme';
import { checkmark, lockClosed } from 'ionicons/icons';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LockedPackBadge } from '../../components/LockedPackBadge';
import { Silhouette } from '../../components/Silhouette';
import { createColorVariables } from '../../theme/themeVariables';
import styles from './ThemeCard.module.css';

export function ThemeCard() {
  const { updateProfile } = useSession();
  const { isOffline } = useConnection();
  const hasThemesPack = useHasPack('themes');
  const currentThemeId = useThemeId();

  return (
    <Card title="Theme" aside={!hasThemesPack && <LockedPackBadge product="themes" />}>
      <div role="radiogroup" aria-label="Theme" className={styles.themes}>
        {Object.values(themes).map((theme) => {
          const isLocked = !hasThemesPack && theme.id !== FREE_THEME_ID;
          const isCurrent = theme.id === currentThemeId;
          return (
            <label key={theme.id}>
              <input
                type="radio"
                name="theme"
                checked={isCurrent}
                disabled={isLocked || isOffline}
                onChange={() => updateProfile({ themeId: theme.id })}
              />
              <span className={styles.tile} style={createColorVariables(theme)}>
                <Silhouette />
                {(isCurrent || isLocked) && (
                  <span className={styles.mark}>
                    <Icon icon={isCurrent ? checkmark : lockClosed} />
                  </span>
                )}
              </span>
              {theme.name}
            </label>
          );
        })}
      </div>
    </Card>
  );
}
