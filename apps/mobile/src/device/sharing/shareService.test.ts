import { receiveShares } from './receiveShares';
import { createShareService } from './shareService';

jest.mock('./openShareSheet', () => ({ openShareSheet: jest.fn() }));
jest.mock('./receiveShares', () => ({ receiveShares: jest.fn() }));

const incoming = { items: [{ kind: 'text', text: 'Notes' }], refusedCount: 0 };
const listener = jest.fn();

let sharing;
let emitShare;

beforeEach(() => {
  jest.clearAllMocks();
  sharing = createShareService();
  [emitShare] = receiveShares.mock.lastCall;
});

test('holds the share of a cold start until the stores listen', () => {
  emitShare(incoming);

  sharing.onShareReceived(listener);

  expect(listener.mock.calls).toEqual([[incoming]]);
});

test('does not repeat the share of a cold start for a later listener', () => {
  emitShare(incoming);
  sharing.onShareReceived(jest.fn());

  sharing.onShareReceived(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers a share to the running app', () => {
  sharing.onShareReceived(listener);

  emitShare(incoming);

  expect(listener.mock.calls).toEqual([[incoming]]);
});
