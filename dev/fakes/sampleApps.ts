import type { InstalledApp } from '@tiledrop/mobile/src/services/launcherService';
import { encode as encodeBase64 } from 'js-base64';

interface SampleApp extends InstalledApp {
  iconUri: string;
}

/** Creates an app whose icon strokes `iconPath`, in a 24-unit box, on a disc. */
function createSampleApp(
  label: string,
  color: string,
  iconPath: string
): SampleApp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="-8 -8 40 40">
    <circle cx="12" cy="12" r="20" fill="${color}"/>
    <path d="${iconPath}" fill="none" stroke="#fff" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return {
    appPackage: `org.example.${label.toLowerCase()}`,
    label,
    iconUri: `data:image/svg+xml;base64,${encodeBase64(svg)}`,
  };
}

export const SAMPLE_APPS = [
  createSampleApp(
    'Browser',
    '#1c7ed6',
    'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0h18M12 3c-5 5-5 13 0 18c5-5 5-13 0-18'
  ),
  createSampleApp('Calendar', '#e03131', 'M4 6h16v14H4zM4 11h16M8 3v4M16 3v4'),
  createSampleApp(
    'Camera',
    '#495057',
    'M3 7h4l2-3h6l2 3h4v12H3zM9 13a3 3 0 1 0 6 0a3 3 0 1 0-6 0'
  ),
  createSampleApp('Chat', '#2f9e44', 'M4 5h16v11H10l-6 4zM8 9h8M8 12h5'),
  createSampleApp('Mail', '#4263eb', 'M3 6h18v13H3zM3 7l9 7l9-7'),
  createSampleApp(
    'Maps',
    '#0c8599',
    'M3 6l6-2l6 2l6-2v14l-6 2l-6-2l-6 2zM9 4v14M15 6v14'
  ),
  createSampleApp(
    'Music',
    '#d6336c',
    'M9 17V6l10-2v11a2.5 2.5 0 1 1 0-.1M9 17a2.5 2.5 0 1 1 0-.1'
  ),
  createSampleApp('Notes', '#f08c00', 'M5 3h14v18H5zM9 8h6M9 12h6M9 16h3'),
];
