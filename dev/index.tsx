import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, Text } from 'react-native';
import { App } from '../src/App';
import type { FakeServices } from './createFakeServices';
import { createPreviewServices } from './preview/createPreviewServices';
import { DesktopFrame } from './preview/DesktopFrame';
import { preventScrollDuringDrag } from './preview/touchDrag';
import './preview/preview.css';

function PreviewApp(): ReactNode {
  const [services, setServices] = useState<FakeServices>();
  const [error, setError] = useState<Error>();

  useEffect(() => {
    createPreviewServices().then(setServices, setError);
  }, []);

  if (error)
    return <Text>The preview did not start. Is it open in another tab? {String(error)}</Text>;
  if (!services) return null;
  return (
    <>
      <App services={services} />
      <services.dialogs.DialogHost />
    </>
  );
}

if (Platform.OS === 'web') preventScrollDuringDrag();

const isDesktopWindow = Platform.OS === 'web' && innerWidth > 600 && innerHeight > 500;

registerRootComponent(isDesktopWindow ? DesktopFrame : PreviewApp);
