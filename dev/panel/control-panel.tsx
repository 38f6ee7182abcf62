import type { ReactElement } from 'react';

import { simulator } from '../preview/preview-simulator';
import { DEFAULT_PREVIEW_STATE } from '../preview/preview-state';
import { createBrowserStorage } from '../services/browser-storage';
import { ActivitySection } from './activity-section';
import {
  BUTTON_CLASS,
  CheckboxField,
  FieldRow,
  INPUT_CLASS,
  PanelSection,
  SelectField,
  SliderField,
  usePreviewValue,
} from './fields';
import { PositionField } from './position-field';

async function reinstallApplication(): Promise<void> {
  if (!window.confirm('Delete the projects and settings that the preview has stored?')) return;
  await createBrowserStorage(simulator.device.getState().dataset).clearStorage();
  window.location.assign('/');
}

export function ControlPanel(): ReactElement {
  const time = usePreviewValue('time');
  return (
    <main className="max-h-full max-w-[1080px] flex-1 overflow-y-auto py-6 font-body text-caption text-text-secondary">
      <header className="mb-4 flex flex-wrap items-center gap-2">
        <h1 className="flex-1 whitespace-nowrap font-display-strong text-title text-text-primary">
          Vindsikt preview
        </h1>
        <button
          className={BUTTON_CLASS}
          onClick={() => simulator.device.setState(DEFAULT_PREVIEW_STATE)}
        >
          Reset controls
        </button>
        <button className={BUTTON_CLASS} onClick={() => window.location.reload()}>
          Restart app
        </button>
        <button className={BUTTON_CLASS} onClick={reinstallApplication}>
          Reinstall app
        </button>
      </header>

      <div className="columns-[340px] gap-3">
        <PanelSection title="Position">
          <PositionField />
          <SliderField label="Accuracy" name="accuracyM" min={1} max={300} unit=" m" />
          <SelectField label="Location service" name="location" />
          <FieldRow label="Clock (sun)">
            <input
              type="datetime-local"
              className={INPUT_CLASS}
              value={time?.slice(0, 16) ?? ''}
              onChange={({ target }) => simulator.device.setState({ time: target.value || null })}
            />
          </FieldRow>
        </PanelSection>

        <PanelSection title="Orientation">
          <p>Drag the camera picture to look around.</p>
          <SliderField label="Heading" name="headingDeg" min={0} max={359.5} step={0.5} />
          <SliderField label="Pitch" name="pitchDeg" min={-80} max={80} step={0.5} />
          <SliderField label="Roll" name="rollDeg" min={-180} max={180} />
          <SliderField label="Compass error" name="compassErrorDeg" min={-45} max={45} step={0.5} />
          <SliderField label="Pitch error" name="pitchErrorDeg" min={-5} max={5} step={0.5} />
          <SliderField label="Noise" name="sensorNoiseDeg" min={0} max={2} step={0.1} />
          <SelectField
            label="Compass accuracy"
            name="compassAccuracyLevel"
            options={[3, 2, 1, 0]}
          />
          <SelectField label="Motion sensors" name="motion" />
        </PanelSection>

        <PanelSection title="Permissions">
          <SelectField label="Camera" name="cameraPermission" />
          <SelectField label="Location" name="locationPermission" />
          <SelectField label="Motion" name="motionPermission" />
          <SelectField label="Photos" name="photosPermission" />
          <SelectField label="Answer to a dialog" name="permissionResponse" />
        </PanelSection>

        <PanelSection title="Phone">
          <CheckboxField label="Online" name="isOnline" />
          <CheckboxField label="App in the foreground" name="isForeground" />
          <SelectField label="Language" name="language" />
          <SelectField label="Appearance" name="colorScheme" />
          <SelectField label="Text scale" name="textScale" options={[1, 1.3]} />
          <SelectField label="Screen" name="screenSize" />
          <SelectField label="Sensor conventions" name="platform" />
          <SelectField label="Lens (mm)" name="focalLength35Mm" options={[null, 24, 26, 28]} />
        </PanelSection>

        <PanelSection title="Data and failures">
          <SelectField label="Dataset" name="dataset" />
          <SelectField label="Snapshot server" name="snapshotScenario" />
          <SelectField label="Bundled data" name="bundledData" />
          <SelectField label="Database" name="database" />
          <SelectField label="Map" name="map" />
          <SelectField label="Camera hardware" name="camera" />
          <SelectField label="Photo library" name="photoLibrary" />
          <SelectField label="Share sheet" name="shareSheet" />
        </PanelSection>

        <ActivitySection />
      </div>
    </main>
  );
}
