import { createLocalDestinations } from '../support/localDestinations';
import { createFile, createPhoto } from '../support/testFiles';

const MEGABYTE = 1024 * 1024;

export const WORK_TILES = [
  { directory: 'Documents/Receipts', iconEmoji: '🧾', iconColor: '#F03E3E' },
  {
    directory: 'Documents/Clients',
    iconSymbol: 'briefcase',
    iconColor: '#1C7ED6',
  },
  { directory: 'Pictures/Trips', iconEmoji: '🌴', iconColor: '#F59F00' },
  { directory: 'Inbox', iconSymbol: 'download', iconColor: '#049B8F' },
  { steps: ['shortenUrl'] },
  { steps: [{ type: 'resizeImage', preset: '800 × 600' }] },
  { label: 'To PNG', steps: [{ type: 'convertImage', format: 'png' }] },
  { steps: ['imageHost'] },
  { steps: ['nearbyShare'] },
  { steps: [{ type: 'cloudUpload', destination: 'Team bucket' }] },
  { steps: [{ type: 'sftpUpload', destination: 'Home server' }] },
  { steps: ['zip'] },
  {
    label: 'Post photos',
    iconSymbol: 'zap',
    iconColor: '#7950F2',
    steps: ['resizeImage', 'imageHost'],
  },
  { app: 'Mail' },
  { app: 'Chat' },
  { app: 'Notes' },
];

/** Pads a JPEG to the size of a camera's. Decoders ignore trailing bytes. */
async function createCameraPhoto(name: string, hue: number, megabytes: number) {
  const { content } = await createPhoto(name, {
    width: 1600,
    height: 1200,
    hue,
  });
  return createFile(
    name,
    Buffer.concat([content], Math.round(megabytes * MEGABYTE))
  );
}

export function createInputPhotos() {
  return Promise.all([
    createCameraPhoto('Harbour.jpg', 200, 2.3),
    createCameraPhoto('Lavender fields.jpg', 275, 1.9),
    createCameraPhoto('Dunes.jpg', 25, 2.1),
  ]);
}

/** Returns the launch options of a subscriber with a full first grid. */
export async function createWorkSetup(device = {}) {
  const { s3, sftp } = await createLocalDestinations();
  const shelf = [
    'Gate 14 at 9:40',
    'https://example.org',
    await createCameraPhoto('Cover draft.jpg', 320, 1.6),
    createFile('Invoice 0142.pdf', new Uint8Array(217_000)),
    await createCameraPhoto('Ridge at dawn.jpg', 165, 2.4),
  ];
  return {
    entitlement: 'trial',
    device: { notificationPermission: 'granted', ...device },
    destinations: [s3, sftp],
    grids: [
      { name: 'Work', tiles: WORK_TILES, shelf },
      { name: 'Home' },
      { name: 'Study' },
    ],
  };
}
