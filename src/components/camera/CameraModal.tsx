import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDependencies } from '../../adapters/DependenciesProvider';
import { colors, radii, spacing } from '../../constants/theme';
import { usePermission } from '../../hooks/usePermission';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import {
  ModalLayer,
  useOpenProgress,
  type ModalControlProps,
} from '../overlays/ModalLayer';
import { Text } from '../Text';
import { CameraAccessState, CameraErrorState } from './CameraStates';
import { ShutterButton } from './ShutterButton';
import { TorchButton } from './TorchButton';
import { useCameraCapture } from './useCameraCapture';

interface CameraContentProps {
  /** Names the subject of the photo. */
  title: string;
  /** Receives the camera's temporary file. The modal closes when this resolves. */
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

function Viewfinder({
  title,
  onCapture,
  onClose,
}: CameraContentProps): ReactElement {
  const { t } = useTranslation('camera');
  const { CameraView } = useDependencies();
  const camera = useCameraCapture();

  async function savePhoto(uri: string): Promise<void> {
    await onCapture(uri);
    onClose();
  }

  if (camera.hasFailed) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <CameraErrorState onRetry={camera.restartCamera} />
      </ScrollView>
    );
  }
  return (
    <>
      <CameraView
        {...camera.viewProps}
        accessibilityLabel={t('viewfinder', { subject: title })}
        style={styles.viewfinder}
      />
      <View style={styles.controls}>
        <ShutterButton
          accessibilityLabel={t('takePhoto')}
          disabled={!camera.canCapture}
          onPress={() => camera.capturePhoto(savePhoto)}
        />
      </View>
    </>
  );
}

function CameraContent(props: CameraContentProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openProgress = useOpenProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const permission = usePermission('camera');
  const { status } = permission;

  const requestAccess = useEffectEvent(permission.requestAccess);
  useEffect(() => {
    if (status === 'undetermined') {
      void requestAccess();
    }
  }, [status]);

  return (
    <Animated.View
      style={[
        styles.modal,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
        fadeStyle,
      ]}
    >
      <Row style={styles.header}>
        <IconButton
          icon="close"
          accessibilityLabel={t('actions.close')}
          onPress={props.onClose}
        />
        <Text
          role="heading"
          variant="subtitle"
          numberOfLines={2}
          style={styles.title}
        >
          {props.title}
        </Text>
        {status === 'granted' && <TorchButton />}
      </Row>
      {status === 'granted' && <Viewfinder {...props} />}
      {(status === 'denied' || status === 'blocked') && (
        <ScrollView contentContainerStyle={styles.message}>
          <CameraAccessState permission={permission} />
        </ScrollView>
      )}
    </Animated.View>
  );
}

/** A full-screen camera that takes one photo. It asks for the permission when it opens. */
export function CameraModal({
  visible,
  ...contentProps
}: ModalControlProps & CameraContentProps): ReactElement {
  return (
    <ModalLayer visible={visible} onClose={contentProps.onClose}>
      <CameraContent {...contentProps} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flex: 1 },
  viewfinder: { flex: 1, borderRadius: radii.header, overflow: 'hidden' },
  controls: { alignItems: 'center', paddingVertical: spacing.gutter },
  message: { padding: spacing.gutter },
});
