import type { WidgetEnvironment, WidgetFamily } from 'expo-widgets';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import type { Language } from '../domain/language';
import type {
  WidgetChip,
  WidgetContents,
  WidgetDay,
  WidgetEntry,
  WidgetName,
} from '../services/widgetSnapshot';
import type { Colors } from '../ui/theme/colors';

/** One widget's part of a `WidgetSnapshot`, as the shared container stores it. */
export interface StoredSnapshot<Content = unknown> {
  language: Language;
  expiresAt: number;
  /** Ends with a slash. */
  imageDirectoryUri: string;
  entries: WidgetEntry<Content>[];
}

export interface WidgetProps {
  /** A `StoredSnapshot` as JSON, because UserDefaults rejects a dictionary that contains `null`. */
  snapshot?: string;
}

/** Points on iOS and whole dp on Android. `fill` takes all the space that the parent has left. */
export type Length = number | 'fill';

export interface StackProps {
  direction?: 'row' | 'column';
  /** Android allows ten children in a stack, and each gap counts as one. */
  gap?: number;
  alignX?: 'start' | 'center';
  alignY?: 'start' | 'center';
  width?: Length;
  height?: Length;
  paddingX?: number;
  paddingY?: number;
  fill?: string;
  radius?: number;
  link?: { url: string; accessibilityLabel?: string };
  children?: ReactNode;
}

export interface LabelProps {
  text: string;
  size: number;
  color: string;
  weight?: 'regular' | 'semibold' | 'bold';
  /** What happens to text that is too wide. `wrap` centres it on two lines. The default is `ellipsis`. */
  overflow?: 'ellipsis' | 'shrink' | 'wrap';
  isStruckThrough?: boolean;
  isPrivacySensitive?: boolean;
}

/** The views that SwiftUI and Glance each implement, so that every widget is written once. */
export interface PlatformViews {
  /** The outermost view of a widget. A tap outside any link opens `url`. */
  Root: ComponentType<{ url: string; fill: string; inset: number; children: ReactNode }>;
  Stack: ComponentType<StackProps>;
  /** Fills its axis, and puts its two children at opposite ends. */
  SpaceBetween: ComponentType<{ direction: 'row' | 'column'; children: [ReactNode, ReactNode] }>;
  Label: ComponentType<LabelProps>;
  /** A solid rectangle with fully rounded ends. */
  Marker: ComponentType<{ width: number; height: number; color: string }>;
  Picture: ComponentType<{ imageName: string; size: Length; accessibilityLabel?: string }>;
  ProgressBar: ComponentType<{ fraction: number; color: string; trackColor: string }>;
  /** The largest size at which a `WidgetChip` title fits a day's column. */
  chipFontSize: number;
  /** Returns the length of siblings that divide their parent equally. Glance has no weights here, so it uses `androidLength`. */
  getEqualLength(androidLength: number): Length;
}

export type CreatePlatformViews = (
  environment: WidgetEnvironment,
  imageDirectoryUri: string,
) => PlatformViews;

export interface SharedViews {
  Cat: ComponentType<{ size: number }>;
  Header: ComponentType<{ title: string; detail: string | null }>;
  Divider: ComponentType;
  EmptyState: ComponentType<{ text: string }>;
  DayNumber: ComponentType<{ day: WidgetDay; diameter: number; fontSize: number; hiddenCount?: number }>;
  Chip: ComponentType<{ chip: WidgetChip; height: number; hasTime?: boolean }>;
}

export interface LayoutContext<Name extends WidgetName> {
  content: WidgetContents[Name];
  family: WidgetFamily;
  colors: Colors;
  views: PlatformViews & SharedViews;
}

export type RenderContent<Name extends WidgetName> = (context: LayoutContext<Name>) => ReactElement;
