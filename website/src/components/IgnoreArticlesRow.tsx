import { useConnection, useIgnoreArticles } from '@vitrine/client';
import { SettingRow } from './SettingRow';
import { Switch } from './Switch';

export function IgnoreArticlesRow({ icon }: { icon?: string }) {
  const { label, hint, isEnabled, setIsEnabled } = useIgnoreArticles();
  const { isOffline } = useConnection();
  return (
    <SettingRow icon={icon} title={label} description={hint}>
      <Switch label={label} isOn={isEnabled} onChange={setIsEnabled} disabled={isOffline} />
    </SettingRow>
  );
}
