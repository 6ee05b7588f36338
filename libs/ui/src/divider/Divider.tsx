import { Box } from '../box/Box';

export function Divider() {
  return <Box height={1} backgroundColor="divider" />;
}
