import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon, type IconName } from './components/Icon';
import { ThemeScope } from './contexts/theme';
import { toPaperTheme } from './styles/libraryThemes';
import { THEMES } from './styles/theme';

type Props = { children: ReactNode };

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color }) => <Icon name={name as IconName} size={18} color={color} />,
};

/** Gives the app and Paper the light or the dark theme, as the device asks. */
export const Themed = ({ children }: Props): ReactElement => {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);

  return (
    <ThemeScope value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <View style={[styles.ground, { backgroundColor: theme.ground }]}>{children}</View>
      </PaperProvider>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({
  ground: { flex: 1 },
});
