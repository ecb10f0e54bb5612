import { AccessDeniedDialog } from "../../components/AccessDeniedDialog";
import { ClearListDialog } from "../../components/ClearListDialog";
import { ConfirmationDialog } from "../../components/ConfirmationDialog";
import { useTranslator } from "../../hooks/useTranslator";
import { shortenFileName } from "../../utils/shortenFileName";
import { AddMenu } from "./AddMenu";
import { FullListDialog } from "./FullListDialog";
import type { useHome } from "./useHome";

interface HomeDialogsProps {
  home: ReturnType<typeof useHome>;
}

export function HomeDialogs({ home }: HomeDialogsProps) {
  const { translate } = useTranslator();
  const { openDialog, closeDialog, videoToRemove } = home;

  return (
    <>
      <FullListDialog
        isVisible={openDialog === "fullList"}
        onUpgrade={home.openUpgrade}
        onNewBatch={home.requestNewBatch}
        onDismiss={closeDialog}
      />
      <ClearListDialog
        isVisible={openDialog === "newBatch"}
        action="newBatch"
        onConfirm={home.startNewBatch}
        onDismiss={closeDialog}
      />
      <AddMenu
        isVisible={openDialog === "addMenu"}
        onSelectSource={home.importFromSource}
        onDismiss={closeDialog}
      />
      <AccessDeniedDialog
        isVisible={openDialog === "accessDenied"}
        operation="picker"
        onDismiss={closeDialog}
      />
      <ClearListDialog
        isVisible={openDialog === "clear"}
        action="clear"
        onConfirm={home.clearList}
        onDismiss={closeDialog}
      />
      <ConfirmationDialog
        isVisible={openDialog === "remove"}
        title={translate("home.removeDialog.title")}
        message={translate("home.removeDialog.message", {
          name: shortenFileName(videoToRemove?.name ?? ""),
        })}
        confirmLabel={translate("home.removeDialog.confirm")}
        isDestructive
        onConfirm={home.confirmRemoval}
        onDismiss={closeDialog}
      />
    </>
  );
}
