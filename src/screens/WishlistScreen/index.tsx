import { ItemListScreen } from '../../components/itemList/ItemListScreen';

export function WishlistScreen() {
  return <ItemListScreen status="wishlist" />;
}
