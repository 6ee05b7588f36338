import { AppField } from './AppField';
import { DestinationField } from './DestinationField';
import { DirectoryField } from './DirectoryField';
import { FormatFields } from './FormatFields';
import { NameTemplateField } from './NameTemplateField';
import { PresetField } from './PresetField';
import type { StepFieldProps } from './stepFieldProps';

/** Renders the settings of a step's action, if it has any. */
export function StepFields({ step, ...handlers }: StepFieldProps) {
  switch (step.type) {
    case 'open':
      return <AppField step={step} {...handlers} />;
    case 'resizeImage':
      return <PresetField step={step} {...handlers} />;
    case 'convertImage':
      return <FormatFields step={step} {...handlers} />;
    case 'copy':
    case 'move':
      return (
        <>
          <DirectoryField step={step} {...handlers} />
          <NameTemplateField step={step} {...handlers} />
        </>
      );
    case 'cloudUpload':
    case 'sftpUpload':
      return (
        <>
          <DestinationField step={step} {...handlers} />
          <NameTemplateField step={step} {...handlers} />
        </>
      );
    default:
      return null;
  }
}
