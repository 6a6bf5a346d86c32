import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ItemStatus } from '@vitrine/domain';

export type TabParamList = {
  Collection: undefined;
  Wishlist: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Coverflow: { status: ItemStatus };
  AddDoll: { status: ItemStatus; searchText?: string };
  DollDetail: { dollId: string };
  PersonalDetailsEdit: { dollId: string };
  /** Edits the doll `dollId`, or creates one and adds it to the list `status`. */
  CatalogEdit: { dollId: string } | { status: ItemStatus; title?: string };
  History: { dollId: string };
  PhotoViewer: { dollId: string; imageKey: string };
  ItemConflicts: undefined;
  Import: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

/** Returns the navigation of the enclosing screen. Stack actions bubble up from a tab. */
export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
