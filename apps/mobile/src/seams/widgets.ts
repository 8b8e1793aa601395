export type WidgetDependencies = Record<never, never>;
