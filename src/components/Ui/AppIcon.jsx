import { memo } from 'react';

/** A Lucide `icon` that does not rebuild its SVG each time its parent renders. */
const AppIcon = ({ icon: Icon, color, size }) => (
  <Icon color={color} size={size} />
);

export default memo(AppIcon);
