import type { FaultyPhone } from './faultyPhone';
import type { InterferenceName } from './interferences';
import {
  addDestination,
  addFile,
  addShelfFile,
  createTransferStep,
  prepareDrop,
} from './scenarioSetup';

// A file's content is its stem, and the image host checks its signature.
const GIF_SIGNATURE = 'GIF89a';

export interface Scenario {
  name: string;
  /** Sets the phone up without faults, and returns what the user then does. */
  prepare(
    phone: FaultyPhone
  ): Promise<(phone: FaultyPhone) => Promise<unknown>>;
  taskCount: number;
  /** Whether doing it again after a fault has to finish it. */
  isRepeatable?: boolean;
  /** An interference that would rightly change the result. */
  excludedInterference?: InterferenceName;
  /** Lists `<directory, shelf or server>: <content>` for all data at the end. */
  expected: string[];
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'move of an original, a temporary copy and a shelf item',
    async prepare(phone) {
      addFile(phone, 'Receipts/a.txt', 'older');
      return prepareDrop(
        phone,
        [createTransferStep(phone, 'move', 'Receipts')],
        [
          addFile(phone, 'Download/a.txt'),
          addFile(phone, 'cache/b.txt'),
          await addShelfFile(phone, 'c.txt'),
        ]
      );
    },
    taskCount: 1,
    expected: ['Receipts: older', 'Receipts: a', 'Receipts: b', 'Receipts: c'],
  },
  {
    name: 'move of a directory',
    async prepare(phone) {
      addFile(phone, 'Trips/a.txt');
      addFile(phone, 'Trips/Rome/b.txt');
      return prepareDrop(
        phone,
        [createTransferStep(phone, 'move', 'Archive')],
        [phone.services.files.addDirectory('Trips')]
      );
    },
    taskCount: 1,
    expected: ['Archive/Trips: a', 'Archive/Trips/Rome: b'],
  },
  {
    name: 'copy beside a move of the same name',
    async prepare(phone) {
      const drops = ['copy', 'move'].map((type) =>
        prepareDrop(
          phone,
          [
            {
              ...createTransferStep(phone, type, 'Receipts'),
              nameTemplate: 'May/{name}',
            },
          ],
          [addFile(phone, `${type}/a.txt`, type)]
        )
      );
      return () => Promise.all(drops.map((drop) => drop()));
    },
    taskCount: 2,
    expected: ['copy: copy', 'Receipts/May: copy', 'Receipts/May: move'],
  },
  {
    name: 'conversion beside the source and to the shelf',
    async prepare(phone) {
      await phone.stores.tiles
        .getState()
        .createTile(
          phone.otherGridId,
          phone.services.files.addDirectory('Pictures')
        );
      return prepareDrop(
        phone,
        [{ type: 'convertImage' }],
        [addFile(phone, 'Pictures/a.jpg'), addFile(phone, 'cache/b.jpg')]
      );
    },
    taskCount: 1,
    expected: ['Pictures: a', 'Pictures: a as png', 'shelf: b as png'],
  },
  {
    name: 'chain that resizes, hosts and shortens',
    prepare: async (phone) =>
      prepareDrop(
        phone,
        [
          { type: 'resizeImage' },
          { type: 'imageHost' },
          { type: 'shortenUrl' },
        ],
        [await addShelfFile(phone, `${GIF_SIGNATURE}.gif`)]
      ),
    taskCount: 1,
    expected: [
      `shelf: ${GIF_SIGNATURE}`,
      `server: ${GIF_SIGNATURE} as png`,
      'server: short link',
    ],
  },
  {
    name: 'chain that moves, zips and copies',
    prepare: async (phone) =>
      prepareDrop(
        phone,
        [
          createTransferStep(phone, 'move', 'Receipts'),
          { type: 'zip' },
          createTransferStep(phone, 'copy', 'Archive'),
        ],
        [addFile(phone, 'Download/a.txt'), addFile(phone, 'Download/b.txt')]
      ),
    taskCount: 1,
    expected: ['Receipts: a', 'Receipts: b', 'Archive: zip of a, b'],
  },
  {
    name: 'uploads of one file to a bucket and by SFTP',
    async prepare(phone) {
      await addDestination(phone, 'cloud');
      await addDestination(phone, 'sftp');
      const file = addFile(phone, 'cache/a.txt');
      const drops = ['cloudUpload', 'sftpUpload'].map((type) =>
        prepareDrop(
          phone,
          [{ type, nameTemplate: '{time}-{random}' }],
          [{ ...file }]
        )
      );
      return () => Promise.all(drops.map((drop) => drop()));
    },
    taskCount: 2,
    expected: ['server: a', 'server: a'],
  },
  {
    name: 'drop on the shelf',
    async prepare(phone) {
      const items = [
        addFile(phone, 'Download/a.txt'),
        addFile(phone, 'cache/a.txt', 'b'),
        { kind: 'text', text: 'note' },
      ];
      phone.stores.input.getState().addItems(items);
      return ({ stores, gridId }) => stores.commands.dropOnShelf(gridId, items);
    },
    taskCount: 0,
    expected: ['Download: a', 'shelf: a', 'shelf: b', 'shelf: note'],
  },
  {
    name: 'deletion of a grid whose item moved to another shelf',
    async prepare(phone) {
      await addShelfFile(phone, 'a.txt');
      await addShelfFile(phone, 'b.txt', phone.otherGridId);
      const { shelfItemId } = await addShelfFile(phone, 'c.txt');
      await phone.stores.shelf
        .getState()
        .moveItems([shelfItemId], phone.otherGridId);
      return ({ stores, gridId }) => stores.grids.getState().deleteGrid(gridId);
    },
    taskCount: 0,
    isRepeatable: true,
    excludedInterference: 'moveShelfItems',
    expected: ['shelf: b', 'shelf: c'],
  },
  {
    name: 'deletion of a hosted image and of the history',
    async prepare(phone) {
      for (const suffix of ['a', 'b']) {
        await prepareDrop(
          phone,
          [{ type: 'imageHost' }],
          [addFile(phone, `cache/${GIF_SIGNATURE}_${suffix}.gif`)]
        )();
        await phone.runUntilIdle();
      }
      const [latestTask] = phone.stores.history.getState().tasks;
      return async ({ runtime: { history } }) => {
        await history.deleteHostedResources(latestTask.id);
        await history.clearEndedTasks({ keepDeletable: false });
      };
    },
    taskCount: 0,
    isRepeatable: true,
    expected: [`server: ${GIF_SIGNATURE}_a`],
  },
  {
    name: 'creation and deletion of a destination',
    prepare: async () => async (phone) => {
      const { id } = await addDestination(phone, 'sftp');
      await phone.stores.destinations.getState().deleteDestination(id);
    },
    taskCount: 0,
    expected: [],
  },
];
