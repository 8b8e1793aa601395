import type { CapabilityName, ServiceClient } from "@palmrack/api";
import type { Connection } from "@palmrack/models";
import type { ComponentType } from "react";
import type { TranslationKey } from "../../i18n";
import type { IconGlyph } from "../../primitives/icon";

export interface ConnectionProps {
	connection: Connection;
}

/** One tab of the service shell. A connection gets every tab whose capability its kind has. */
export interface ServiceTab {
	/** The value of the route's `tab` parameter. */
	id: string;
	labelKey: TranslationKey;
	icon: IconGlyph;
	capability: CapabilityName;
	/** For a tab that needs an optional operation of the capability. */
	isSupported?(client: ServiceClient): boolean;
	Content: ComponentType<ConnectionProps>;
	HeaderActions?: ComponentType<ConnectionProps>;
	Badge?: ComponentType<ConnectionProps>;
	/** For a tab whose own controls occupy the bottom of the screen. */
	hidesServicesButton?: boolean;
}
