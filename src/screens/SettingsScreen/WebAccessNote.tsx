import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';

export function WebAccessNote() {
  const { websiteUrl } = useServices();
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(websiteUrl)}>
      <Banner
        icon="desktop-outline"
        title="Vitrine on the web"
        message="Sign in on the website with the same account to see your whole collection, free."
      >
        <Text variant="label" color="primary">
          {new URL(websiteUrl).host}
        </Text>
      </Banner>
    </Touchable>
  );
}
