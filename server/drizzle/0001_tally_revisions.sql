CREATE TABLE "tally_revisions" (
	"dilemma_id" uuid NOT NULL,
	"shard" smallint NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "tally_revisions_dilemma_id_shard_pk" PRIMARY KEY("dilemma_id","shard")
);
--> statement-breakpoint
ALTER TABLE "tally_revisions" ADD CONSTRAINT "tally_revisions_dilemma_id_dilemmas_id_fk" FOREIGN KEY ("dilemma_id") REFERENCES "public"."dilemmas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE FUNCTION increment_tally_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO tally_revisions (dilemma_id, shard, revision)
	VALUES (NEW.dilemma_id, pg_backend_pid() % 16, 1)
	ON CONFLICT (dilemma_id, shard) DO UPDATE SET revision = tally_revisions.revision + 1;
	RETURN NULL;
END
$$;--> statement-breakpoint
-- Row-level AFTER triggers run in the order of the changed rows, which keeps the lock order.
CREATE TRIGGER increment_tally_revision AFTER INSERT OR UPDATE ON "vote_tallies"
FOR EACH ROW EXECUTE FUNCTION increment_tally_revision();
