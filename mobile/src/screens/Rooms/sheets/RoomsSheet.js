import { MoveToSheet } from '../../../components/MoveToSheet';
import { AddMenu } from './AddMenu';
import { ArchivedSheet } from './ArchivedSheet';
import { CircleMenu } from './CircleMenu';
import { DeleteCircleDialog } from './DeleteCircleDialog';
import { AddRoomSheet, NewCircleSheet, RenameCircleSheet, RenameRoomSheet } from './NameSheets';
import { ReorderRoomsSheet } from './ReorderRoomsSheet';
import { ChildToMoveSheet, RoomMenu } from './RoomMenu';

const SHEETS = {
  addMenu: AddMenu,
  addRoom: AddRoomSheet,
  archived: ArchivedSheet,
  childToMove: ChildToMoveSheet,
  circleMenu: CircleMenu,
  deleteCircle: DeleteCircleDialog,
  moveTo: MoveToSheet,
  newCircle: NewCircleSheet,
  renameCircle: RenameCircleSheet,
  renameRoom: RenameRoomSheet,
  reorderRooms: ReorderRoomsSheet,
  roomMenu: RoomMenu,
};

/** Renders the sheet that `openSheet(kind, props)` asked for. */
export function RoomsSheet({ kind, props, openSheet, onClose }) {
  const Content = SHEETS[kind];
  return <Content {...props} openSheet={openSheet} onClose={onClose} />;
}
