import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { RouteParams } from "../types/routes";

export type ScreenProps<RouteName extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, RouteName>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
