import { NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useLaunch } from "../../src/hooks/useLaunch";
import { darkTheme, lightTheme } from "../../src/theme/themes";
import type { AppRuntime } from "../../src/workflows/createAppRuntime";
import { ContractScreen, type ContractScreenProps } from "./ContractScreen";

interface ContractAppProps extends ContractScreenProps {
  runtime: AppRuntime;
}

export function ContractApp({ runtime, ...screenProps }: ContractAppProps) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  // A launch deletes unknown files, so it must end before a case writes any.
  const { status } = useLaunch(runtime);

  return (
    <SafeAreaProvider>
      <PaperProvider theme={theme}>
        <StatusBar style="auto" />
        {/* ScreenFrame's footer reads the navigation focus. */}
        <NavigationContainer>
          {status !== "launching" && <ContractScreen {...screenProps} />}
        </NavigationContainer>
      </PaperProvider>
    </SafeAreaProvider>
  );
}
