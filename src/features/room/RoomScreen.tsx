import { Stack } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { DragOverlay } from './arrange/DragOverlay';
import { CatNamePanel } from './cat/CatNamePanel';
import { GhostPanel } from './ghost/GhostPanel';
import { GhostStatusButton } from './ghost/GhostStatusButton';
import { VisitingGhost } from './ghost/VisitingGhost';
import { RoomHeader } from './RoomHeader';
import { RoomPanel } from './RoomPanel';
import { RoomStage } from './RoomStage';
import { useRoomEditor } from './useRoomEditor';
import { readGhostStatus } from '../../database/queries/jelly';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { useColors } from '../../ui/theme/useColors';

export function RoomScreen() {
  const backgroundColor = useColors().roomBackground;
  const editor = useRoomEditor();
  const ghostStatus = useQuery(readGhostStatus, useStoreState().koreaDate);
  const [sheetName, setSheetName] = useState<'catName' | 'ghost' | null>(null);
  const { room, viewport, dragController } = editor;
  const closeSheet = () => setSheetName(null);

  return (
    <Screen style={{ backgroundColor }}>
      {/* On iOS, dragging a prop to the right would otherwise start the back swipe. */}
      <Stack.Screen options={{ gestureEnabled: editor.tab !== 'arrange' }} />
      <RoomHeader catName={room.catName} onRename={() => setSheetName('catName')} />
      <View>
        <RoomStage editor={editor}>
          <VisitingGhost status={ghostStatus} scale={viewport.scale} />
        </RoomStage>
        <GhostStatusButton status={ghostStatus} onPress={() => setSheetName('ghost')} />
      </View>
      <RoomPanel editor={editor} />
      {dragController.drag && (
        <DragOverlay drag={dragController.drag} pointer={dragController.pointer} viewport={viewport} />
      )}
      <Sheet onClose={closeSheet}>
        {(sheetName === 'catName' && <CatNamePanel catName={room.catName} onSaved={closeSheet} />) ||
          (sheetName === 'ghost' && <GhostPanel status={ghostStatus} onClose={closeSheet} />)}
      </Sheet>
    </Screen>
  );
}
