import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";

import { DialogHost } from "../components/DialogHost";
import { ToastHost } from "../components/ToastHost";
import { ConfigureScreen } from "../screens/Configure/ConfigureScreen";
import { HomeScreen } from "../screens/Home/HomeScreen";
import { PresetsScreen } from "../screens/Presets/PresetsScreen";
import { ResultsScreen } from "../screens/Results/ResultsScreen";
import { SettingsScreen } from "../screens/Settings/SettingsScreen";
import { StatsScreen } from "../screens/Stats/StatsScreen";
import { UpgradeScreen } from "../screens/Upgrade/UpgradeScreen";
import { VideoDetailScreen } from "../screens/VideoDetail/VideoDetailScreen";
import { useAppTheme } from "../theme/themes";
import type { RouteParams } from "../types/routes";
import { useResultsRequest } from "./useResultsRequest";

const Stack = createNativeStackNavigator<RouteParams>();

/** From iOS 26, a drag to the right anywhere leaves the screen, also one that starts on a slider. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function AppStack() {
  const theme = useAppTheme();
  const container = useNavigationContainerRef<RouteParams>();
  const [focusedRouteName, setFocusedRouteName] = useState<string>();
  useResultsRequest(container, focusedRouteName);

  function handleRouteChange() {
    setFocusedRouteName(container.getCurrentRoute()?.name);
  }

  return (
    <NavigationContainer
      ref={container}
      theme={theme.navigation}
      onReady={handleRouteChange}
      onStateChange={handleRouteChange}
    >
      {/* PaperProvider's own host is outside the error boundary. */}
      <DialogHost>
        <ToastHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen
              name="VideoDetail"
              component={VideoDetailScreen}
              options={EDGE_SWIPE_ONLY}
            />
            <Stack.Screen name="Presets" component={PresetsScreen} />
            <Stack.Screen name="Stats" component={StatsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            {/* Not native modals, which would cover dialogs and toasts on iOS. */}
            <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
              <Stack.Screen
                name="Configure"
                component={ConfigureScreen}
                options={EDGE_SWIPE_ONLY}
              />
              <Stack.Screen name="Results" component={ResultsScreen} />
              <Stack.Screen name="Upgrade" component={UpgradeScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </ToastHost>
      </DialogHost>
    </NavigationContainer>
  );
}
