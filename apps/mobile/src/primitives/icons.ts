// Icons are named by meaning. Each distinct glyph adds about 7 kB to the bundle.

export { default as ActivityIcon } from "iconsax-react-nativejs/dist/esm/Activity";
export {
	default as AddIcon,
	default as AddCircleIcon,
} from "iconsax-react-nativejs/dist/esm/Add";
export { default as TorrentIcon } from "iconsax-react-nativejs/dist/esm/ArrangeVerticalSquare";
export {
	default as DescendingIcon,
	default as MoveDownIcon,
	default as ArrowDownKeyIcon,
} from "iconsax-react-nativejs/dist/esm/ArrowDown";
export { default as ExpandIcon } from "iconsax-react-nativejs/dist/esm/ArrowDown2";
export { default as ArrowLeftKeyIcon } from "iconsax-react-nativejs/dist/esm/ArrowLeft";
export { default as BackIcon } from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
export { default as ArrowRightKeyIcon } from "iconsax-react-nativejs/dist/esm/ArrowRight";
export { default as ChevronIcon } from "iconsax-react-nativejs/dist/esm/ArrowRight2";
export {
	default as AscendingIcon,
	default as MoveUpIcon,
	default as ArrowUpKeyIcon,
} from "iconsax-react-nativejs/dist/esm/ArrowUp";
export { default as CollapseIcon } from "iconsax-react-nativejs/dist/esm/ArrowUp2";
export { default as ContainerIcon } from "iconsax-react-nativejs/dist/esm/Box";
export { default as CalendarIcon } from "iconsax-react-nativejs/dist/esm/Calendar";
export {
	default as ServicesIcon,
	default as GridIcon,
	default as OverviewIcon,
} from "iconsax-react-nativejs/dist/esm/Category";
export { default as ChartIcon } from "iconsax-react-nativejs/dist/esm/Chart2";
export { default as PasteIcon } from "iconsax-react-nativejs/dist/esm/ClipboardText";
export {
	default as ClockIcon,
	default as HistoryIcon,
} from "iconsax-react-nativejs/dist/esm/Clock";
export {
	default as CloseIcon,
	default as DeclineIcon,
} from "iconsax-react-nativejs/dist/esm/CloseCircle";
export { default as OfflineIcon } from "iconsax-react-nativejs/dist/esm/CloudCross";
export { default as TerminalIcon } from "iconsax-react-nativejs/dist/esm/Code1";
export { default as TranscodeIcon } from "iconsax-react-nativejs/dist/esm/Convertshape";
export {
	default as PageIcon,
	default as CopyIcon,
} from "iconsax-react-nativejs/dist/esm/Copy";
export { default as CpuIcon } from "iconsax-react-nativejs/dist/esm/Cpu";
export {
	default as ErrorIcon,
	default as UntrustedIcon,
} from "iconsax-react-nativejs/dist/esm/Danger";
export { default as RequestIcon } from "iconsax-react-nativejs/dist/esm/DirectInbox";
export {
	default as FileIcon,
	default as LogsIcon,
} from "iconsax-react-nativejs/dist/esm/DocumentText";
export { default as UploadIcon } from "iconsax-react-nativejs/dist/esm/DocumentUpload";
export { default as DiskIcon } from "iconsax-react-nativejs/dist/esm/Driver";
export { default as ServerIcon } from "iconsax-react-nativejs/dist/esm/Driver2";
export { default as EditIcon } from "iconsax-react-nativejs/dist/esm/Edit2";
export { default as ExternalLinkIcon } from "iconsax-react-nativejs/dist/esm/ExportSquare";
export {
	default as ShowIcon,
	default as MonitoredIcon,
} from "iconsax-react-nativejs/dist/esm/Eye";
export {
	default as HideIcon,
	default as UnmonitoredIcon,
} from "iconsax-react-nativejs/dist/esm/EyeSlash";
export { default as FilterIcon } from "iconsax-react-nativejs/dist/esm/Filter";
export { default as TestIcon } from "iconsax-react-nativejs/dist/esm/Flash";
export { default as DirectoryIcon } from "iconsax-react-nativejs/dist/esm/Folder2";
export { default as NewDirectoryIcon } from "iconsax-react-nativejs/dist/esm/FolderAdd";
export {
	default as BlocklistIcon,
	default as ForceKillIcon,
} from "iconsax-react-nativejs/dist/esm/Forbidden2";
export { default as CollectionIcon } from "iconsax-react-nativejs/dist/esm/Graph";
export { default as DragIcon } from "iconsax-react-nativejs/dist/esm/HamburgerMenu";
export { default as HealthIcon } from "iconsax-react-nativejs/dist/esm/Health";
export { default as HomeIcon } from "iconsax-react-nativejs/dist/esm/Home2";
export { default as InfoIcon } from "iconsax-react-nativejs/dist/esm/InfoCircle";
export {
	default as FingerprintIcon,
	default as KeyIcon,
	default as UnlockIcon,
	default as SignInIcon,
} from "iconsax-react-nativejs/dist/esm/Key";
export { default as KeyboardIcon } from "iconsax-react-nativejs/dist/esm/Keyboard";
export { default as LinkIcon } from "iconsax-react-nativejs/dist/esm/Link21";
export { default as LockIcon } from "iconsax-react-nativejs/dist/esm/Lock";
export { default as ResizeIcon } from "iconsax-react-nativejs/dist/esm/Maximize4";
export { default as DecreaseIcon } from "iconsax-react-nativejs/dist/esm/Minus";
export {
	default as VirtualMachineIcon,
	default as SeriesIcon,
} from "iconsax-react-nativejs/dist/esm/Monitor";
export {
	default as MenuIcon,
	default as MoreIcon,
} from "iconsax-react-nativejs/dist/esm/More";
export {
	default as MusicIcon,
	default as AlbumIcon,
} from "iconsax-react-nativejs/dist/esm/Musicnote";
export { default as AlertIcon } from "iconsax-react-nativejs/dist/esm/Notification";
export { default as PauseIcon } from "iconsax-react-nativejs/dist/esm/Pause";
export { default as PlayIcon } from "iconsax-react-nativejs/dist/esm/Play";
export { default as StreamIcon } from "iconsax-react-nativejs/dist/esm/PlayCircle";
export { default as UserIcon } from "iconsax-react-nativejs/dist/esm/Profile";
export { default as IndexerIcon } from "iconsax-react-nativejs/dist/esm/Radar";
export {
	default as UsenetIcon,
	default as DownloadIcon,
} from "iconsax-react-nativejs/dist/esm/ReceiveSquare";
export {
	default as RefreshIcon,
	default as RestartIcon,
} from "iconsax-react-nativejs/dist/esm/Refresh2";
export {
	default as ListIcon,
	default as ColumnIcon,
} from "iconsax-react-nativejs/dist/esm/RowVertical";
export { default as QrCodeIcon } from "iconsax-react-nativejs/dist/esm/ScanBarcode";
export { default as SearchIcon } from "iconsax-react-nativejs/dist/esm/SearchNormal1";
export { default as ManualSearchIcon } from "iconsax-react-nativejs/dist/esm/SearchStatus";
export { default as SettingsIcon } from "iconsax-react-nativejs/dist/esm/Setting2";
export { default as ShareIcon } from "iconsax-react-nativejs/dist/esm/Share";
export { default as ShieldIcon } from "iconsax-react-nativejs/dist/esm/ShieldTick";
export { default as FontSizeIcon } from "iconsax-react-nativejs/dist/esm/Smallcaps";
export { default as SpeedIcon } from "iconsax-react-nativejs/dist/esm/Speedometer";
export { default as QualityIcon } from "iconsax-react-nativejs/dist/esm/Star1";
export {
	default as StopIcon,
	default as StopStreamIcon,
} from "iconsax-react-nativejs/dist/esm/StopCircle";
export { default as SubtitleIcon } from "iconsax-react-nativejs/dist/esm/Subtitle";
export { default as CategoryIcon } from "iconsax-react-nativejs/dist/esm/Tag";
export { default as QueueIcon } from "iconsax-react-nativejs/dist/esm/Task";
export {
	default as ApproveIcon,
	default as SuccessIcon,
} from "iconsax-react-nativejs/dist/esm/TickCircle";
export { default as InviteIcon } from "iconsax-react-nativejs/dist/esm/Ticket";
export { default as CheckedIcon } from "iconsax-react-nativejs/dist/esm/TickSquare";
export { default as DeleteIcon } from "iconsax-react-nativejs/dist/esm/Trash";
export { default as GrowthIcon } from "iconsax-react-nativejs/dist/esm/TrendUp";
export {
	default as MovieIcon,
	default as LibraryIcon,
} from "iconsax-react-nativejs/dist/esm/VideoPlay";
export { default as WarningIcon } from "iconsax-react-nativejs/dist/esm/Warning2";
export { default as WifiIcon } from "iconsax-react-nativejs/dist/esm/Wifi";
