import { StyleSheet, View } from 'react-native';

import { ArrangePanel } from './arrange/ArrangePanel';
import { BottomPanel } from './BottomPanel';
import { ShopPanel } from './shop/ShopPanel';
import { ROOM_TABS, type RoomEditor } from './useRoomEditor';
import { WallpaperPanel } from './wallpaper/WallpaperPanel';
import type { PropId } from '../../domain/room/propCatalog';
import { useLocalization } from '../../i18n/useLocalization';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';

const TAB_BAR_HEIGHT = 62;

export function RoomPanel({ editor }: { editor: RoomEditor }) {
  const { t } = useLocalization();
  const { room, tab, selectedPropId, selectProp, placementActions } = editor;
  const contentHeight = editor.viewport.panelHeight - TAB_BAR_HEIGHT;

  function arrangeProp(propId: PropId): void {
    editor.openTab('arrange');
    placementActions.selectOrPlaceProp(propId);
  }

  return (
    <BottomPanel style={styles.panel}>
      <View style={styles.tabBar}>
        <SegmentedControl
          label={t('room.tabs.label')}
          options={ROOM_TABS.map((value) => ({ value, label: t(`room.tabs.${value}`) }))}
          value={tab}
          onChange={editor.openTab}
        />
      </View>
      {tab === 'shop' && (
        <ShopPanel
          selectedPropId={selectedPropId}
          height={contentHeight}
          onSelect={selectProp}
          onPurchased={editor.markSelectionPurchased}
          onArrange={arrangeProp}
        />
      )}
      {tab === 'arrange' && (
        <ArrangePanel
          room={room}
          selectedPropId={selectedPropId}
          actions={placementActions}
          dragController={editor.dragController}
          height={contentHeight}
        />
      )}
      {tab === 'wallpaper' && <WallpaperPanel wallpaperId={room.wallpaper.id} height={contentHeight} />}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  tabBar: { height: TAB_BAR_HEIGHT, justifyContent: 'flex-end', paddingBottom: 4 },
});
