CREATE TYPE "public"."age_band" AS ENUM('13-17', '18-24', '25-34', '35-44', '45-54', '55+');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('en', 'ru');--> statement-breakpoint
CREATE TYPE "public"."axis" AS ENUM('pragIdeal', 'indColl', 'truthMercy');--> statement-breakpoint
CREATE TYPE "public"."content_status" AS ENUM('draft', 'published', 'retired');--> statement-breakpoint
CREATE TYPE "public"."title_type" AS ENUM('film', 'series');--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"is_sent" boolean DEFAULT false NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"is_curator" boolean DEFAULT false NOT NULL,
	"locale" "locale" DEFAULT 'en' NOT NULL,
	"age_band" "age_band",
	"country" text,
	"demographics_changed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "catalog_revision" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "catalog_revision_single_row" CHECK ("catalog_revision"."id")
);
--> statement-breakpoint
CREATE TABLE "concepts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slug" text NOT NULL,
	"name_en" text NOT NULL,
	"name_ru" text NOT NULL,
	"explanation_en" text NOT NULL,
	"explanation_ru" text NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "concepts_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "deletions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dilemmas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title_id" uuid NOT NULL,
	"slug" text NOT NULL,
	"order" integer DEFAULT 0 NOT NULL,
	"heading_en" text DEFAULT '' NOT NULL,
	"heading_ru" text DEFAULT '' NOT NULL,
	"character_name_en" text DEFAULT '' NOT NULL,
	"character_name_ru" text DEFAULT '' NOT NULL,
	"setup_en" text DEFAULT '' NOT NULL,
	"setup_ru" text DEFAULT '' NOT NULL,
	"outcome_en" text DEFAULT '' NOT NULL,
	"outcome_ru" text DEFAULT '' NOT NULL,
	"discussion_question_en" text DEFAULT '' NOT NULL,
	"discussion_question_ru" text DEFAULT '' NOT NULL,
	"character_option_id" uuid,
	"concept_id" uuid,
	"season_number" smallint,
	"spoiler" boolean DEFAULT true NOT NULL,
	"status" "content_status" DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "dilemmas_title_id_slug_unique" UNIQUE("title_id","slug")
);
--> statement-breakpoint
CREATE TABLE "options" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dilemma_id" uuid NOT NULL,
	"slug" text NOT NULL,
	"order" smallint NOT NULL,
	"text_en" text DEFAULT '' NOT NULL,
	"text_ru" text DEFAULT '' NOT NULL,
	"w_prag_ideal" smallint DEFAULT 0 NOT NULL,
	"w_ind_coll" smallint DEFAULT 0 NOT NULL,
	"w_truth_mercy" smallint DEFAULT 0 NOT NULL,
	CONSTRAINT "options_dilemma_id_slug_unique" UNIQUE("dilemma_id","slug")
);
--> statement-breakpoint
CREATE TABLE "posters" (
	"id" text PRIMARY KEY NOT NULL,
	"source_hash" text NOT NULL,
	"grid_image" "bytea" NOT NULL,
	"large_image" "bytea" NOT NULL,
	"thumbhash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revision_tokens" (
	"revision" bigint PRIMARY KEY NOT NULL,
	"token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "revision_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "title_tags" (
	"title_id" uuid NOT NULL,
	"axis" "axis" NOT NULL,
	"direction" smallint NOT NULL,
	"strength" smallint NOT NULL,
	CONSTRAINT "title_tags_title_id_axis_direction_pk" PRIMARY KEY("title_id","axis","direction")
);
--> statement-breakpoint
CREATE TABLE "titles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slug" text NOT NULL,
	"type" "title_type" DEFAULT 'film' NOT NULL,
	"name_en" text DEFAULT '' NOT NULL,
	"name_ru" text DEFAULT '' NOT NULL,
	"year" smallint,
	"synopsis_en" text DEFAULT '' NOT NULL,
	"synopsis_ru" text DEFAULT '' NOT NULL,
	"is_psychology_themed" boolean DEFAULT false NOT NULL,
	"poster_id" text,
	"status" "content_status" DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_by" uuid,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "titles_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "stats_snapshots" (
	"dilemma_id" uuid PRIMARY KEY NOT NULL,
	"group_counts" jsonb NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vote_tallies" (
	"dilemma_id" uuid NOT NULL,
	"option_id" uuid NOT NULL,
	"age_band" text NOT NULL,
	"country" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "vote_tallies_dilemma_id_option_id_age_band_country_pk" PRIMARY KEY("dilemma_id","option_id","age_band","country")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"user_id" uuid NOT NULL,
	"dilemma_id" uuid NOT NULL,
	"option_id" uuid,
	"previous_option_id" uuid,
	"answered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "votes_user_id_dilemma_id_pk" PRIMARY KEY("user_id","dilemma_id")
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dilemmas" ADD CONSTRAINT "dilemmas_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dilemmas" ADD CONSTRAINT "dilemmas_concept_id_concepts_id_fk" FOREIGN KEY ("concept_id") REFERENCES "public"."concepts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "options" ADD CONSTRAINT "options_dilemma_id_dilemmas_id_fk" FOREIGN KEY ("dilemma_id") REFERENCES "public"."dilemmas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "title_tags" ADD CONSTRAINT "title_tags_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "titles" ADD CONSTRAINT "titles_poster_id_posters_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."posters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "titles" ADD CONSTRAINT "titles_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stats_snapshots" ADD CONSTRAINT "stats_snapshots_dilemma_id_dilemmas_id_fk" FOREIGN KEY ("dilemma_id") REFERENCES "public"."dilemmas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vote_tallies" ADD CONSTRAINT "vote_tallies_option_id_options_id_fk" FOREIGN KEY ("option_id") REFERENCES "public"."options"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_dilemma_id_dilemmas_id_fk" FOREIGN KEY ("dilemma_id") REFERENCES "public"."dilemmas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_option_id_options_id_fk" FOREIGN KEY ("option_id") REFERENCES "public"."options"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_codes_email_hash_index" ON "email_codes" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "email_codes_created_at_index" ON "email_codes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "refresh_tokens_user_id_index" ON "refresh_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deletions_revision_index" ON "deletions" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "titles_revision_index" ON "titles" USING btree ("revision","id");--> statement-breakpoint
CREATE INDEX "vote_tallies_option_id_index" ON "vote_tallies" USING btree ("option_id");--> statement-breakpoint
CREATE INDEX "votes_dilemma_id_index" ON "votes" USING btree ("dilemma_id");--> statement-breakpoint
CREATE INDEX "votes_option_id_index" ON "votes" USING btree ("option_id");