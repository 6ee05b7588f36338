import { getBaseName } from '../../fakes/files/fakeDisk';
import { toProviderName } from '../../fakes/files/fileNames';
import { TextForm } from '../panel/TextForm';

const INDENT_WIDTH = 24;

interface DirectoryPickerProps {
  paths: string[];
  onSelect: (path: string) => void;
}

const normalizePath = (path: string) =>
  path.split('/').filter(Boolean).map(toProviderName).join('/');

export function DirectoryPicker({ paths, onSelect }: DirectoryPickerProps) {
  return (
    <>
      <div>
        {paths.map((path) => (
          <button
            key={path}
            className="list-button"
            onClick={() => onSelect(path)}
          >
            <svg
              width="24"
              height="24"
              style={{
                marginLeft: (path.split('/').length - 1) * INDENT_WIDTH,
              }}
            >
              <path
                d="M2 6q0-2 2-2h6l2 3h8q2 0 2 2v9q0 2-2 2H4q-2 0-2-2z"
                fill="var(--accent)"
              />
            </svg>
            {getBaseName(path)}
          </button>
        ))}
      </div>
      <TextForm
        label="New folder"
        submitLabel="Create and use"
        onSubmit={(path) => onSelect(normalizePath(path))}
      />
    </>
  );
}
