import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../theme';
import { useScreenStyles } from './useScreenStyles';

/**
 * Scrolling content above a fixed `footer`. With large text the footer scrolls
 * too, since it would otherwise leave little room for the content.
 */
export function ScrollBody({ footer, isCentered = false, contentStyle, children, ...scrollProps }) {
  const styles = useScreenStyles();
  const { isLargeText } = useTheme();
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const hasDivider = !isLargeText && contentHeight > Math.ceil(viewportHeight);
  const footerView = footer ? (
    <View style={[styles.footer, hasDivider && styles.dividedFooter]}>{footer}</View>
  ) : null;

  return (
    <>
      <ScrollView
        contentContainerStyle={styles.scrollContainer}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        {...scrollProps}
      >
        <View style={[styles.content, isCentered && styles.centered, contentStyle]}>
          {children}
        </View>
        {isLargeText ? footerView : null}
      </ScrollView>
      {isLargeText ? null : footerView}
    </>
  );
}
