import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { openOutside } from '@/services/device/systemLinks';
import { splitAtLinks } from '@/utils/links';
import { AppText } from './AppText';

/** In a browser it is a real link, and a web page opens in a new tab, so that the app stays connected. */
function linkProps(url: string): TextProps {
  if (Platform.OS !== 'web') return { role: 'link', onPress: () => openOutside(url) };
  return { href: url, hrefAttrs: url.startsWith('http') ? { target: '_blank', rel: 'noreferrer' } : {} } as TextProps;
}

/** What someone wrote, with its numbers and addresses to tap. A link shows exactly where it leads. */
export function LinkedText({ text, ...look }: { text: string } & ComponentProps<typeof AppText>): ReactElement {
  const parts = useMemo(() => splitAtLinks(text), [text]);
  return (
    <AppText selectable {...look}>
      {parts.map(({ text, url }, at) =>
        url ? (
          <Text key={at} style={styles.link} {...linkProps(url)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
