import type { ScreenMap } from '@/navigation/screenMap';

import { CreateLinkScreen } from './CreateLinkScreen';
import { LinkDetailScreen } from './LinkDetailScreen';
import { SharedModelScreen } from './SharedModelScreen';
import { ShelfTagsScreen } from './ShelfTagsScreen';

export interface LinksRoutes {
  CreateLink: { modelIds?: string[] } | undefined;
  LinkDetail: { linkId: string };
  ShelfTags: { linkIds?: string[] } | undefined;
  SharedModel: { slug: string };
}

export const linksScreens: ScreenMap<LinksRoutes> = {
  CreateLink: { component: CreateLinkScreen },
  LinkDetail: { component: LinkDetailScreen },
  ShelfTags: { component: ShelfTagsScreen },
  SharedModel: { component: SharedModelScreen },
};
