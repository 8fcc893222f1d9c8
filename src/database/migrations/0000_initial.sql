CREATE TABLE `job` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`tag_id` text,
	`color` text,
	`client_name` text NOT NULL,
	`note` text NOT NULL,
	`vat_mode` text NOT NULL,
	`withholding_rate` text NOT NULL,
	`status` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`tag_id`) REFERENCES `tag`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "job_title_not_empty" CHECK("job"."title" <> ''),
	CONSTRAINT "job_vat_mode_valid" CHECK("job"."vat_mode" in ('none', 'added', 'included')),
	CONSTRAINT "job_withholding_rate_valid" CHECK("job"."withholding_rate" in ('none', 'business3Percent', 'business2Percent', 'otherIncome')),
	CONSTRAINT "job_status_valid" CHECK("job"."status" in ('open', 'done', 'cancelled'))
);
--> statement-breakpoint
CREATE INDEX `job_created_at` ON `job` (`created_at`);--> statement-breakpoint
CREATE INDEX `job_updated_at` ON `job` (`updated_at`);--> statement-breakpoint
CREATE INDEX `job_tag` ON `job` (`tag_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `job_client_name` ON `job` (`client_name`,`created_at`);--> statement-breakpoint
CREATE INDEX `job_status` ON `job` (`status`,`created_at`);--> statement-breakpoint
CREATE TABLE `attachment` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`kind` text NOT NULL,
	`uri` text NOT NULL,
	`file_name` text,
	`size_bytes` integer,
	`added_at` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `job`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "attachment_kind_valid" CHECK("attachment"."kind" in ('photo', 'file', 'link'))
);
--> statement-breakpoint
CREATE INDEX `attachment_job` ON `attachment` (`job_id`);--> statement-breakpoint
CREATE INDEX `attachment_uri` ON `attachment` (`uri`);--> statement-breakpoint
CREATE TABLE `last_backup` (
	`created_at` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `undo_snapshot` (
	`file_name` text PRIMARY KEY NOT NULL,
	`sha256` text NOT NULL,
	`import_date` text NOT NULL,
	`job_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `undo_snapshot_file` (
	`file_name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoice_sender` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`bank_name` text NOT NULL,
	`account_number` text NOT NULL,
	`account_holder` text NOT NULL,
	`contact` text NOT NULL,
	`business_number` text NOT NULL,
	CONSTRAINT "invoice_sender_single_row" CHECK("invoice_sender"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `invoice` (
	`number` text PRIMARY KEY NOT NULL,
	`issue_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoice_issue_date` ON `invoice` (`issue_date`);--> statement-breakpoint
CREATE TABLE `jelly_ledger` (
	`id` integer PRIMARY KEY NOT NULL,
	`korea_date` text NOT NULL,
	`reason` text NOT NULL,
	`reference_id` text NOT NULL,
	`amount` integer NOT NULL,
	CONSTRAINT "jelly_ledger_reason_valid" CHECK("jelly_ledger"."reason" in ('dailyOpen', 'itemDone', 'paymentConfirmed', 'ghost', 'purchase')),
	CONSTRAINT "jelly_ledger_sign_valid" CHECK(("jelly_ledger"."reason" = 'purchase') = ("jelly_ledger"."amount" < 0))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jelly_ledger_once_per_day` ON `jelly_ledger` (`korea_date`,`reason`,`reference_id`);--> statement-breakpoint
CREATE TABLE `payment` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`schedule_item_id` text,
	`sort_order` integer NOT NULL,
	`entered_amount` integer NOT NULL,
	`withholding_rate` text NOT NULL,
	`gross_amount` integer NOT NULL,
	`vat_amount` integer NOT NULL,
	`income_tax` integer NOT NULL,
	`local_tax` integer NOT NULL,
	`net_amount` integer NOT NULL,
	`is_written_off` integer NOT NULL,
	`outstanding_amount` integer NOT NULL,
	`last_invoiced_date` text,
	`last_reminded_date` text,
	`series_id` text,
	`work_month` text,
	FOREIGN KEY (`job_id`) REFERENCES `job`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`schedule_item_id`) REFERENCES `schedule_item`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "payment_entered_amount_valid" CHECK("payment"."entered_amount" between 0 and 99999999999),
	CONSTRAINT "payment_withholding_rate_valid" CHECK("payment"."withholding_rate" in ('none', 'business3Percent', 'business2Percent', 'otherIncome')),
	CONSTRAINT "payment_net_amount_valid" CHECK("payment"."net_amount" = "payment"."gross_amount" + "payment"."vat_amount" - "payment"."income_tax" - "payment"."local_tax"),
	CONSTRAINT "payment_outstanding_amount_valid" CHECK("payment"."outstanding_amount" between 0 and "payment"."net_amount")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `payment_schedule_item_id_unique` ON `payment` (`schedule_item_id`);--> statement-breakpoint
CREATE INDEX `payment_job` ON `payment` (`job_id`);--> statement-breakpoint
CREATE INDEX `payment_unpaid` ON `payment` (`outstanding_amount`) WHERE "payment"."outstanding_amount" > 0;--> statement-breakpoint
CREATE TABLE `receipt` (
	`id` text PRIMARY KEY NOT NULL,
	`payment_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	FOREIGN KEY (`payment_id`) REFERENCES `payment`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "receipt_date_valid" CHECK("receipt"."date" is date("receipt"."date", '+0 days')),
	CONSTRAINT "receipt_amount_not_zero" CHECK("receipt"."amount" <> 0)
);
--> statement-breakpoint
CREATE INDEX `receipt_payment` ON `receipt` (`payment_id`);--> statement-breakpoint
CREATE INDEX `receipt_date` ON `receipt` (`date`);--> statement-breakpoint
CREATE TABLE `done_event` (
	`event_key` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `owned_prop` (
	`prop_id` text PRIMARY KEY NOT NULL,
	`x` integer,
	`y` integer,
	`rotation` integer,
	CONSTRAINT "owned_prop_placement_complete" CHECK(("owned_prop"."x" is null) = ("owned_prop"."y" is null) and ("owned_prop"."x" is null) = ("owned_prop"."rotation" is null)),
	CONSTRAINT "owned_prop_rotation_valid" CHECK("owned_prop"."rotation" between 0 and 3)
);
--> statement-breakpoint
CREATE TABLE `room_preference` (
	`id` integer PRIMARY KEY NOT NULL,
	`cat_name` text,
	`wallpaper_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	CONSTRAINT "room_preference_single_row" CHECK("room_preference"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `wallpaper_drawing` (
	`id` text PRIMARY KEY NOT NULL,
	`pixels` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "wallpaper_drawing_pixels_valid" CHECK(length("wallpaper_drawing"."pixels") = 256 and "wallpaper_drawing"."pixels" not glob '*[^0-9a-f]*')
);
--> statement-breakpoint
CREATE TABLE `schedule_item` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`type_id` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`fuzzy_kind` text,
	`week_number` integer,
	`start_time` text,
	`end_time` text,
	`location` text NOT NULL,
	`done_at` integer,
	`series_id` text,
	`occurrence_amount` integer,
	FOREIGN KEY (`job_id`) REFERENCES `job`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`type_id`) REFERENCES `schedule_type`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "schedule_item_start_date_valid" CHECK("schedule_item"."start_date" is date("schedule_item"."start_date", '+0 days')),
	CONSTRAINT "schedule_item_end_date_valid" CHECK("schedule_item"."end_date" is date("schedule_item"."end_date", '+0 days')),
	CONSTRAINT "schedule_item_duration_valid" CHECK(julianday("schedule_item"."end_date") - julianday("schedule_item"."start_date") between 0 and 366),
	CONSTRAINT "schedule_item_fuzzy_kind_valid" CHECK("schedule_item"."fuzzy_kind" in ('monthStart', 'midMonth', 'monthEnd', 'weekN')),
	CONSTRAINT "schedule_item_week_number_valid" CHECK(("schedule_item"."fuzzy_kind" is 'weekN') = (coalesce("schedule_item"."week_number", 0) between 1 and 5))
);
--> statement-breakpoint
CREATE INDEX `schedule_item_dates` ON `schedule_item` (`end_date`,`start_date`);--> statement-breakpoint
CREATE INDEX `schedule_item_job` ON `schedule_item` (`job_id`);--> statement-breakpoint
CREATE INDEX `schedule_item_type` ON `schedule_item` (`type_id`);--> statement-breakpoint
CREATE TABLE `schedule_type` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`color` text NOT NULL,
	`is_payment` integer NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `setting` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tag` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tag_name_unique` ON `tag` (`name`);