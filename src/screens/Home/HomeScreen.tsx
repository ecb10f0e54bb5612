import { ScreenFrame } from "../../components/ScreenFrame";
import { useVideos } from "../../hooks/useStores";
import { BatchActions } from "./BatchActions";
import { EmptyList } from "./EmptyList";
import { HomeDialogs } from "./HomeDialogs";
import { HomeHeader } from "./HomeHeader";
import { useHome } from "./useHome";
import { VideoList } from "./VideoList";

export function HomeScreen() {
  const home = useHome();
  const isEmpty = useVideos((state) => state.videoIds.length === 0);

  return (
    <>
      <ScreenFrame header={<HomeHeader />} isScrollable={isEmpty}>
        {isEmpty ? (
          <>
            <BatchActions onAdd={home.requestAdd} />
            <EmptyList onSelectSource={home.importFromSource} />
          </>
        ) : (
          <VideoList
            onAdd={home.requestAdd}
            onClear={home.requestClear}
            onRemove={home.requestRemoval}
          />
        )}
      </ScreenFrame>
      <HomeDialogs home={home} />
    </>
  );
}
