CREATE TABLE `export_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`video_id` text NOT NULL,
	`kind` text NOT NULL,
	`state` text NOT NULL,
	`progress` real NOT NULL,
	`output_path` text,
	`error` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `marker_students` (
	`marker_id` text NOT NULL,
	`student_id` text NOT NULL,
	PRIMARY KEY(`marker_id`, `student_id`),
	FOREIGN KEY (`marker_id`) REFERENCES `markers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `marker_students_by_student` ON `marker_students` (`student_id`);--> statement-breakpoint
CREATE TABLE `markers` (
	`id` text PRIMARY KEY NOT NULL,
	`video_id` text NOT NULL,
	`time_ms` integer NOT NULL,
	`source` text NOT NULL,
	`note` text NOT NULL,
	`folded_note` text NOT NULL,
	`note_source` text NOT NULL,
	`transcription_state` text NOT NULL,
	`dictation` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`drawing` text NOT NULL,
	FOREIGN KEY (`video_id`) REFERENCES `videos`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `markers_by_video` ON `markers` (`video_id`,`time_ms`,`folded_note`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`wake_enabled` integer NOT NULL,
	`sensitivity` integer NOT NULL,
	`mic_gain` real NOT NULL,
	`note_window_sec` integer NOT NULL,
	`resolution` text NOT NULL,
	`grid_on` integer NOT NULL,
	`torch_blink_enabled` integer NOT NULL,
	`lead_in_enabled` integer NOT NULL,
	`lead_in_sec` integer NOT NULL,
	`skip_sec` integer NOT NULL,
	`volume` real NOT NULL,
	`theme` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `students` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `videos` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`folded_title` text NOT NULL,
	`local_path` text,
	`gallery_asset_id` text,
	`thumbnail_path` text,
	`origin` text NOT NULL,
	`status` text NOT NULL,
	`duration_ms` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`frame_rate` real NOT NULL,
	`size_bytes` integer NOT NULL,
	`is_mirrored` integer NOT NULL,
	`stop_reason` text,
	`gallery_save_failure` text,
	`deleted_dictations` text DEFAULT '[]' NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `videos_by_creation` ON `videos` (`created_at`,`id`);