import Drawer from './Drawer.js';
import Overlay from './Overlay.js';
import Panel from './Panel.js';

/** A cream sheet over the screen, for something to read. Render it only while it is open. */
export default function Sheet(panelProps) {
  return (
    <Overlay onClose={panelProps.onClose}>
      <Drawer onClose={panelProps.onClose}>
        <Panel {...panelProps} />
      </Drawer>
    </Overlay>
  );
}
