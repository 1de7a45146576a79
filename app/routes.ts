import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Box } from "@/domain/geometry";
import type { Picture } from "@/domain/images";
import type { Scan, ScanKind } from "@/domain/scan";
import type { ScanJob } from "@/hooks/useRunningScan";

export type Routes = {
	Home: undefined;
	SourcePicker: { kind: ScanKind };
	Capture: { kind: ScanKind };
	LiveRead: undefined;
	Processing: ScanJob;
	Result: undefined;
	SavedList: undefined;
	/** `query` is the search that found the scan, whose match it opens on. */
	SavedDetail: { id: string; query?: string; justSaved?: boolean };
	EnlargedPhoto: { scan: Scan; image: Picture; boxes: Box[] };
	Crop: undefined;
	Settings: undefined;
	Licences: undefined;
	LicenceText: { id: number };
	/** In development builds only. */
	DeviceCheck: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
	Routes,
	Name
>;
