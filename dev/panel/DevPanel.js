import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import { useTheme } from '../../src/hooks/useTheme';
import { commonStyles } from '../../src/styles/commonStyles';
import { spacing } from '../../src/styles/theme';
import FakeModes from './FakeModes';
import RecordedOutput from './RecordedOutput';
import SampleActions from './SampleActions';

/** Development tools behind a small handle on the left edge of the screen. */
export default function DevPanel({ serverUrl }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        testID="dev-panel-handle"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <View style={[styles.grip, { backgroundColor: colors.outline }]} />
      </Pressable>
    );
  }
  return (
    <Modal onRequestClose={close}>
      <ScrollView
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={[commonStyles.screenContent, styles.content]}
      >
        <View style={commonStyles.row}>
          <AppText role="heading" variant="title" style={commonStyles.fill}>
            Dev panel
          </AppText>
          <Button isSmall variant="raised" label="Close" onPress={close} />
        </View>
        <SampleActions serverUrl={serverUrl} onStart={close} />
        <FakeModes />
        <RecordedOutput />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '62%',
    width: spacing.lg,
    paddingVertical: spacing.md,
  },
  grip: { width: 4, height: 32, borderTopRightRadius: 4, borderBottomRightRadius: 4, opacity: 0.5 },
  content: { paddingTop: 56, paddingBottom: 56 },
});
