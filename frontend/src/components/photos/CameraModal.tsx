import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { inForeground } from '@/services/device/foreground';
import { radius, space, themedStyles, useColors } from '@/theme';
import { countOf } from '@/utils/format';
import { inBackground } from '@/utils/inBackground';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Row, Stack } from '../common/Layout';
import { SettingsLink } from '../common/PermissionCard';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { Lens } from './Lens';
import type { Shutter } from './types';
import { Layer } from '../common/Layer';

interface Props {
  visible: boolean;
  /** The camera closes itself when this many are taken. */
  remaining: number;
  onShot: (uri: string) => void;
  onClose: () => void;
}

function Viewfinder({ remaining, onShot, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { onStage } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const camera = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const [taken, setTaken] = useState(0);
  const [problem, setProblem] = useState<string>();

  async function shoot(): Promise<void> {
    setReady(false);
    try {
      const uri = await camera.current?.shoot();
      if (!uri) return;
      onShot(uri);
      setTaken(taken + 1);
      setProblem(undefined);
      if (remaining <= 1) onClose();
    } catch {
      setProblem('The camera was not ready. Try again.');
    } finally {
      setReady(true);
    }
  }

  return (
    <Layer label="Camera" onClose={onClose}>
      <View style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
        <Lens
          ref={camera}
          onReady={() => setReady(true)}
          onFailed={() => setProblem('The camera could not start. You can still choose from the gallery.')}
        />
        <Stack style={styles.controls}>
          {problem && <Callout tone="danger" text={problem} />}
          <Row>
            <AppText variant="small" color={onStage} aria-live="polite" style={styles.fill}>
              {taken ? `${countOf(taken, 'photo')} taken` : 'The flash stays off'}
            </AppText>
            <Touchable aria-label="Take photo" disabled={!ready} onPress={() => void shoot()} style={styles.shutter} />
            <View style={styles.end}>
              <Button label="Done" tone="neutral" onPress={onClose} />
            </View>
          </Row>
        </Stack>
      </View>
    </Layer>
  );
}

function PermittedCamera(props: Props): ReactElement | null {
  const [permission, request, reread] = useCameraPermissions({ get: false, request: true });
  // The user may come back from the system's settings. Some browsers' query would deny a grant that is in use.
  const granted = permission?.granted;
  useEffect(() => (granted ? undefined : inForeground.subscribe(() => inBackground(reread()))), [granted, reread]);

  if (!permission) return null;
  if (permission.granted) return <Viewfinder {...props} />;
  return (
    <Sheet visible title="The camera is off" onClose={props.onClose}>
      <AppText>This app may not use the camera. You can still choose photos from the gallery.</AppText>
      {permission.canAskAgain && <Button label="Allow the camera" onPress={() => inBackground(request())} />}
      <SettingsLink permission="camera" />
    </Sheet>
  );
}

/** A discreet camera: no flash, no torch, no white blink, and no way to turn any of them on. */
export function CameraModal(props: Props): ReactElement | null {
  return props.visible ? <PermittedCamera {...props} /> : null;
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  fill: { flex: 1 },
  controls: { padding: space.gutter },
  shutter: {
    width: 76,
    height: 76,
    borderRadius: radius.full,
    borderWidth: 6,
    borderColor: colors.outline,
    backgroundColor: colors.onStage,
  },
  end: { flex: 1, alignItems: 'flex-end' },
}));
