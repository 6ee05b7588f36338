import { createInstance } from 'i18next';

import actions from './en/actions.json';
import backup from './en/backup.json';
import common from './en/common.json';
import destinations from './en/destinations.json';
import device from './en/device.json';
import editor from './en/editor.json';
import errors from './en/errors.json';
import grid from './en/grid.json';
import grids from './en/grids.json';
import notifications from './en/notifications.json';
import settings from './en/settings.json';
import shelf from './en/shelf.json';
import shortcuts from './en/shortcuts.json';
import startup from './en/startup.json';
import subscription from './en/subscription.json';
import tasks from './en/tasks.json';
import validation from './en/validation.json';

const translation = {
  actions,
  backup,
  common,
  destinations,
  device,
  editor,
  errors,
  grid,
  grids,
  notifications,
  settings,
  shelf,
  shortcuts,
  startup,
  subscription,
  tasks,
  validation,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
