import { COMMON_STRINGS } from '../strings/commonStrings';
import type { CoreStores } from './createCoreStores';
import type { NoticeAction } from './createNoticeStore';

/** The button beside a message about a denied permission. */
export function createSystemSettingsAction({
  services,
  notices,
  systemUi,
}: CoreStores): NoticeAction {
  return {
    label: COMMON_STRINGS.openSystemSettings,
    onPress: () => {
      systemUi
        .openSystemUi(services.linkOpener.openSystemSettings)
        .catch(() => notices.getState().showError(COMMON_STRINGS.openSystemSettingsFailed));
    },
  };
}
