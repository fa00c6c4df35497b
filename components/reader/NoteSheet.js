import { strings } from '../../strings/index.js';
import Sheet from '../common/Sheet.js';
import Prose from './Prose.js';

export default function NoteSheet({ note, onClose }) {
  return (
    <Sheet title={strings.texts.footnote(note.marker)} onClose={onClose}>
      <Prose spans={note.body} />
    </Sheet>
  );
}
