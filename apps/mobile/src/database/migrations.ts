const initialSchema = `
CREATE TABLE grids (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  position INTEGER NOT NULL CHECK (position >= 0),
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE tiles (
  id TEXT PRIMARY KEY,
  grid_id TEXT NOT NULL REFERENCES grids ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position >= 0),
  kind TEXT NOT NULL CHECK (kind IN ('app', 'directory', 'action')),
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 30),
  icon_color TEXT NOT NULL,
  icon_symbol TEXT,
  icon_emoji TEXT,
  steps TEXT NOT NULL CHECK (json_array_length(steps) > 0),
  link_format TEXT CHECK (link_format IN ('plain', 'markdown', 'html')),
  shortcut TEXT UNIQUE,
  last_used_at INTEGER
) STRICT;
CREATE INDEX tiles_by_grid ON tiles (grid_id, position);
CREATE INDEX tiles_by_use ON tiles (last_used_at);

CREATE TABLE presets (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  width INTEGER NOT NULL CHECK (width BETWEEN 16 AND 8000),
  height INTEGER NOT NULL CHECK (height BETWEEN 16 AND 8000),
  keep_aspect INTEGER NOT NULL
) STRICT;

CREATE TABLE destinations (
  id TEXT PRIMARY KEY,
  config TEXT NOT NULL CHECK (config ->> 'type' IN ('cloud', 'sftp')),
  secret_ref TEXT NOT NULL UNIQUE,
  has_secret INTEGER NOT NULL
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  default_grid_id TEXT NOT NULL REFERENCES grids,
  active_grid_id TEXT NOT NULL REFERENCES grids,
  parallel_tasks INTEGER NOT NULL CHECK (parallel_tasks BETWEEN 1 AND 4),
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  link_format TEXT NOT NULL CHECK (link_format IN ('plain', 'markdown', 'html')),
  is_shelf_floating INTEGER NOT NULL,
  seen_hints TEXT NOT NULL
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  status TEXT NOT NULL CHECK (status IN ('none', 'trial', 'active', 'expired')),
  trial_ends_at REAL,
  expires_at REAL,
  last_checked_at INTEGER NOT NULL
) STRICT;

CREATE TABLE shelf_items (
  id TEXT PRIMARY KEY,
  grid_id TEXT REFERENCES grids ON DELETE SET NULL,
  state TEXT NOT NULL
    CHECK (state IN ('queued', 'copying', 'ready', 'removed', 'deleted')),
  name TEXT NOT NULL,
  name_key TEXT,
  original_name_key TEXT,
  copy_number INTEGER NOT NULL,
  content TEXT NOT NULL,
  size_bytes INTEGER CHECK (size_bytes >= 0),
  directory_grid_id TEXT,
  added_at INTEGER NOT NULL,
  CHECK (grid_id IS NOT NULL OR state = 'deleted')
) STRICT;
CREATE INDEX shelf_items_by_date ON shelf_items (state, grid_id, added_at);
CREATE INDEX shelf_items_by_size ON shelf_items (state, grid_id, size_bytes);
CREATE INDEX shelf_items_by_name ON shelf_items (grid_id, name_key);
CREATE INDEX shelf_items_by_original_name
  ON shelf_items (grid_id, original_name_key, copy_number);
CREATE INDEX shelf_items_by_source ON shelf_items (state, content ->> 'uri')
  WHERE state = 'queued';

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  tile_id TEXT,
  grid_id TEXT NOT NULL,
  config TEXT NOT NULL,
  state TEXT NOT NULL
    CHECK (state IN ('queued', 'running', 'succeeded', 'failed', 'cancelled')),
  step_index INTEGER NOT NULL DEFAULT 0,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  item_count INTEGER NOT NULL CHECK (item_count > 0),
  total_bytes INTEGER NOT NULL,
  failure TEXT NOT NULL DEFAULT 'null',
  result TEXT NOT NULL DEFAULT 'null',
  is_clipboard_pending INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  started_at INTEGER,
  ended_at INTEGER,
  search_text TEXT NOT NULL DEFAULT '',
  CHECK ((ended_at IS NULL) = (state IN ('queued', 'running')))
) STRICT;
CREATE INDEX tasks_by_end ON tasks (ended_at);
CREATE INDEX tasks_by_clipboard ON tasks (is_clipboard_pending);

CREATE TABLE task_items (
  id TEXT PRIMARY KEY,
  task_id TEXT NOT NULL REFERENCES tasks ON DELETE CASCADE,
  position INTEGER NOT NULL,
  data TEXT NOT NULL,
  is_unfinished INTEGER AS (data ->> 'state' IN ('pending', 'failed')) STORED,
  source_uri TEXT AS (data ->> '$.source.uri') STORED,
  shelf_item_id TEXT AS (data ->> '$.source.shelfItemId') STORED,
  UNIQUE (task_id, position)
) STRICT;
CREATE INDEX task_items_by_source ON task_items (source_uri, is_unfinished);
CREATE INDEX task_items_by_shelf_item
  ON task_items (shelf_item_id, is_unfinished);

CREATE TABLE pending_outputs (
  task_item_id TEXT PRIMARY KEY REFERENCES task_items ON DELETE CASCADE,
  data TEXT NOT NULL
) STRICT;

CREATE TABLE hosted_resources (
  secret_ref TEXT PRIMARY KEY,
  task_id TEXT NOT NULL REFERENCES tasks ON DELETE CASCADE,
  task_item_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('link', 'image')),
  remote_id TEXT NOT NULL
) STRICT;
CREATE INDEX hosted_resources_by_task ON hosted_resources (task_id);

CREATE TABLE pending_releases (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('grant', 'temporaryCopy', 'secret')),
  key TEXT NOT NULL,
  is_deferred INTEGER NOT NULL
) STRICT;
`;

/** The script at index n takes `PRAGMA user_version` from n to n + 1. */
export const MIGRATIONS: readonly string[] = [initialSchema];
