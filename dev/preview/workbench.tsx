import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { DEVICES, type DeviceName } from './devices';
import type { PreviewFaults } from './previewControls';
import { Toolbar, type Appearance } from './Toolbar';

const STAGE_MARGIN = 56;

function getBrowserAppearance(): Appearance {
  return matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
}

/** Returns the factor that fits a device into the stage element, and never enlarges it. */
function useFittingScale(deviceName: DeviceName) {
  const stageRef = useRef<HTMLElement>(null);
  const [scale, setScale] = useState(1);

  useEffect(() => {
    const stage = stageRef.current;
    if (!stage) return;
    const { width, height } = DEVICES[deviceName];
    const observer = new ResizeObserver(() => {
      const widthRatio = (stage.clientWidth - STAGE_MARGIN) / width;
      const heightRatio = (stage.clientHeight - STAGE_MARGIN) / height;
      setScale(Math.min(1, widthRatio, heightRatio));
    });
    observer.observe(stage);
    return () => observer.disconnect();
  }, [deviceName]);

  return { stageRef, scale };
}

/** The app runs in an iframe, so its window has the size of the device. */
function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [deviceName, setDeviceName] = useState<DeviceName>('phone');
  const [appearance, setAppearance] = useState(getBrowserAppearance);
  const [faults, setFaults] = useState<Partial<PreviewFaults>>({});
  const { stageRef, scale } = useFittingScale(deviceName);
  const { width, height, cornerRadius } = DEVICES[deviceName];

  const getControls = () => frameRef.current?.contentWindow?.previewControls;

  function changeFaults(changes: Partial<PreviewFaults>) {
    setFaults({ ...faults, ...changes });
    getControls()?.setFaults(changes);
  }

  function changeAppearance(scheme: Appearance) {
    setAppearance(scheme);
    getControls()?.setSystemAppearance(scheme);
  }

  /** A reloaded device starts from the defaults. */
  function resetToolbar() {
    setFaults({});
    setAppearance(getBrowserAppearance());
  }

  function resetApp() {
    localStorage.clear();
    sessionStorage.clear();
    location.reload();
  }

  return (
    <>
      <Toolbar
        deviceName={deviceName}
        appearance={appearance}
        faults={faults}
        getControls={getControls}
        onDeviceChange={setDeviceName}
        onAppearanceChange={changeAppearance}
        onFaultsChange={changeFaults}
        onReset={resetApp}
      />
      <main ref={stageRef}>
        <iframe
          ref={frameRef}
          title="Porthole"
          src="./device.html"
          allow="clipboard-write"
          onLoad={resetToolbar}
          style={{ width, height, scale, borderRadius: cornerRadius }}
        />
      </main>
    </>
  );
}

const container = document.getElementById('workbench');
if (!container) throw new Error('index.html has no element with id "workbench"');
createRoot(container).render(<Workbench />);
