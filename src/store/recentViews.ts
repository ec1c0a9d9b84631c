import * as v from 'valibot';

import { MAX_RECENT_VIEWS } from '@/constants/limits';

import type { Change } from './storedList';

export const RecentViewSchema = v.object({ songId: v.string(), viewedAt: v.string() });

export type RecentView = v.InferOutput<typeof RecentViewSchema>;

export const addRecentView =
  (view: RecentView): Change<RecentView> =>
  (views) =>
    [view, ...views.filter(({ songId }) => songId !== view.songId)].slice(0, MAX_RECENT_VIEWS);
