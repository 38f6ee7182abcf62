import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { simulator } from '../preview/preview-simulator';
import { PanelSection } from './fields';

export function ActivitySection(): ReactElement {
  const { activeCounts, openSettingsCount, savedImageUris, sharedFiles } = useStore(
    simulator.activity,
  );
  const activeNames = Object.entries(activeCounts).flatMap(([name, count]) =>
    count > 0 ? [`${name} × ${count}`] : [],
  );

  return (
    <PanelSection title="What the app has done">
      <p>In use: {activeNames.join(', ') || 'nothing'}</p>
      {openSettingsCount > 0 && (
        <p>Opened the settings × {openSettingsCount}. Change the permission here.</p>
      )}
      {savedImageUris.length + sharedFiles.length === 0 && (
        <p>Saved photos and shared files appear here.</p>
      )}
      <div className="flex flex-wrap gap-2">
        {savedImageUris.map((uri, index) => (
          <a key={index} href={uri} download={`snapshot-${index + 1}.jpg`}>
            <img src={uri} alt={`Saved snapshot ${index + 1}`} className="max-h-56 rounded-[8px]" />
          </a>
        ))}
      </div>
      {sharedFiles.map(({ name, mimeType, text }, index) => (
        <a
          key={index}
          className="text-primary underline"
          href={`data:${mimeType},${encodeURIComponent(text)}`}
          download={name}
        >
          {name}
        </a>
      ))}
    </PanelSection>
  );
}
