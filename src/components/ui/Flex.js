import { View } from 'react-native';

export function Column({ gap, align, justify, flex, padding, style, ...viewProps }) {
  const layout = { gap, alignItems: align, justifyContent: justify, flex, padding };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({ align = 'center', shouldWrap = false, style, ...columnProps }) {
  const layout = { flexDirection: 'row', flexWrap: shouldWrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...columnProps} />;
}
