"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "avatar_color",
            sa.Enum(
                "red",
                "blue",
                "purple",
                "teal",
                "amber",
                "pink",
                "green",
                "brown",
                "violet",
                "gray",
                "orange",
                "olive",
                name="avatarcolor",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purged_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_deleted_requested_at"), "users", ["deleted_requested_at"], unique=False)
    op.create_table(
        "cart_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("package_size", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("checked", sa.Boolean(), nullable=False),
        sa.Column("manual", sa.Boolean(), nullable=False),
        sa.Column("is_adjustment", sa.Boolean(), nullable=False),
        sa.Column("source_recipe_id", sa.Uuid(), nullable=True),
        sa.Column("source_recipe_title", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_cart_items_user_id")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_cart_items")),
    )
    op.create_table(
        "cookbooks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind", sa.Enum("personal", "family", name="cookbookkind", native_enum=False, length=20), nullable=False
        ),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_cookbooks_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cookbooks")),
    )
    op.create_index(op.f("ix_cookbooks_owner_id"), "cookbooks", ["owner_id"], unique=False)
    op.create_table(
        "identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_identities_user_id")),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_purchases_user_id")),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("cookbook_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "revoked",
                "expired",
                name="invitestatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["cookbook_id"], ["cookbooks.id"], name=op.f("fk_invites_cookbook_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_invites_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(op.f("ix_invites_cookbook_id"), "invites", ["cookbook_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("cookbook_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["cookbook_id"], ["cookbooks.id"], name=op.f("fk_memberships_cookbook_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("cookbook_id", "user_id", name=op.f("uq_memberships_cookbook_id_user_id")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "recipes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("cookbook_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.Column("line_changes", postgresql.JSONB(), nullable=False),
        sa.Column("review", postgresql.JSONB(), nullable=True),
        sa.Column(
            "source_kind",
            sa.Enum(
                "link",
                "photo",
                "card",
                "voice",
                "video",
                "scan",
                "manual",
                name="sourcekind",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.Column("current_revision", sa.Integer(), nullable=False),
        sa.Column("current_revision_id", sa.Uuid(), nullable=True),
        sa.Column("equivalent_revision_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["cookbook_id"], ["cookbooks.id"], name=op.f("fk_recipes_cookbook_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_recipes_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipes")),
    )
    op.create_index(
        op.f("ix_recipes_cookbook_id_sync_version"), "recipes", ["cookbook_id", "sync_version"], unique=False
    )
    op.create_index(op.f("ix_recipes_created_by"), "recipes", ["created_by"], unique=False)
    op.create_index(
        "ix_recipes_deleted",
        "recipes",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "capture_jobs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "link",
                "photo",
                "card",
                "voice",
                "video",
                "scan",
                "manual",
                name="sourcekind",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "uploading",
                "queued",
                "extracting",
                "done",
                "failed",
                name="capturestatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("cookbook_id", sa.Uuid(), nullable=True),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("media_keys", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("target_draft_id", sa.Uuid(), nullable=True),
        sa.Column("result_recipe_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stale_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["result_recipe_id"], ["recipes.id"], name=op.f("fk_capture_jobs_result_recipe_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["target_draft_id"], ["recipes.id"], name=op.f("fk_capture_jobs_target_draft_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_capture_jobs_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_capture_jobs")),
    )
    op.create_index(op.f("ix_capture_jobs_result_recipe_id"), "capture_jobs", ["result_recipe_id"], unique=False)
    op.create_index(op.f("ix_capture_jobs_stale_at"), "capture_jobs", ["stale_at"], unique=False)
    op.create_index(op.f("ix_capture_jobs_target_draft_id"), "capture_jobs", ["target_draft_id"], unique=False)
    op.create_index(op.f("ix_capture_jobs_user_id"), "capture_jobs", ["user_id"], unique=False)
    op.create_table(
        "cover_jobs",
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("is_regeneration", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stale_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipe_id"], ["recipes.id"], name=op.f("fk_cover_jobs_recipe_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cover_jobs")),
    )
    op.create_index(op.f("ix_cover_jobs_recipe_id"), "cover_jobs", ["recipe_id"], unique=False)
    op.create_index(op.f("ix_cover_jobs_stale_at"), "cover_jobs", ["stale_at"], unique=False)
    op.create_table(
        "covers",
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("none", "generating", "ready", "failed", name="coverstate", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column(
            "kind", sa.Enum("generated", "photo", name="coverkind", native_enum=False, length=20), nullable=False
        ),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("blurhash", sa.Text(), nullable=True),
        sa.Column("dish_form", sa.Text(), nullable=True),
        sa.Column("chosen_dish_form", sa.Text(), nullable=True),
        sa.Column("seed", sa.Integer(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["image_key"], ["media.key"], name=op.f("fk_covers_image_key")),
        sa.ForeignKeyConstraint(["photo_key"], ["media.key"], name=op.f("fk_covers_photo_key")),
        sa.ForeignKeyConstraint(["recipe_id"], ["recipes.id"], name=op.f("fk_covers_recipe_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["thumbnail_key"], ["media.key"], name=op.f("fk_covers_thumbnail_key")),
        sa.PrimaryKeyConstraint("recipe_id", name=op.f("pk_covers")),
    )
    op.create_index(op.f("ix_covers_image_key"), "covers", ["image_key"], unique=False)
    op.create_index(op.f("ix_covers_photo_key"), "covers", ["photo_key"], unique=False)
    op.create_index(op.f("ix_covers_thumbnail_key"), "covers", ["thumbnail_key"], unique=False)
    op.create_table(
        "original_media",
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["media_key"], ["media.key"], name=op.f("fk_original_media_media_key")),
        sa.ForeignKeyConstraint(
            ["recipe_id"], ["recipes.id"], name=op.f("fk_original_media_recipe_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("recipe_id", "position", name=op.f("pk_original_media")),
    )
    op.create_index(op.f("ix_original_media_media_key"), "original_media", ["media_key"], unique=False)
    op.create_table(
        "revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("cookbook_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("created", "edited", "restored", "moved", name="revisionkind", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("restored_from_revision", sa.Integer(), nullable=True),
        sa.Column("snapshot", postgresql.JSONB(), nullable=False),
        sa.Column("previous_content", postgresql.JSONB(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_revisions_author_id")),
        sa.ForeignKeyConstraint(
            ["cookbook_id"], ["cookbooks.id"], name=op.f("fk_revisions_cookbook_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["recipe_id"], ["recipes.id"], name=op.f("fk_revisions_recipe_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_revisions")),
        sa.UniqueConstraint("recipe_id", "number", name=op.f("uq_revisions_recipe_id_number")),
    )
    op.create_index(op.f("ix_revisions_author_id"), "revisions", ["author_id"], unique=False)
    op.create_index(op.f("ix_revisions_cookbook_id_author_id"), "revisions", ["cookbook_id", "author_id"], unique=False)
    op.create_table(
        "activities",
        sa.Column("cookbook_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("added", "edited", "restored", "joined", name="activitykind", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("revision_id", sa.Uuid(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_activities_actor_id")),
        sa.ForeignKeyConstraint(
            ["cookbook_id"], ["cookbooks.id"], name=op.f("fk_activities_cookbook_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["revision_id"], ["revisions.id"], name=op.f("fk_activities_revision_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("cookbook_id", "id", name=op.f("pk_activities")),
    )
    op.create_index(
        "ix_activities_joins",
        "activities",
        ["cookbook_id", "actor_id"],
        unique=False,
        postgresql_where=sa.text("revision_id IS NULL"),
    )
    op.create_index(op.f("ix_activities_revision_id"), "activities", ["revision_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_activities_revision_id"), table_name="activities")
    op.drop_index("ix_activities_joins", table_name="activities")
    op.drop_table("activities")
    op.drop_index(op.f("ix_revisions_cookbook_id_author_id"), table_name="revisions")
    op.drop_index(op.f("ix_revisions_author_id"), table_name="revisions")
    op.drop_table("revisions")
    op.drop_index(op.f("ix_original_media_media_key"), table_name="original_media")
    op.drop_table("original_media")
    op.drop_index(op.f("ix_covers_thumbnail_key"), table_name="covers")
    op.drop_index(op.f("ix_covers_photo_key"), table_name="covers")
    op.drop_index(op.f("ix_covers_image_key"), table_name="covers")
    op.drop_table("covers")
    op.drop_index(op.f("ix_cover_jobs_stale_at"), table_name="cover_jobs")
    op.drop_index(op.f("ix_cover_jobs_recipe_id"), table_name="cover_jobs")
    op.drop_table("cover_jobs")
    op.drop_index(op.f("ix_capture_jobs_user_id"), table_name="capture_jobs")
    op.drop_index(op.f("ix_capture_jobs_target_draft_id"), table_name="capture_jobs")
    op.drop_index(op.f("ix_capture_jobs_stale_at"), table_name="capture_jobs")
    op.drop_index(op.f("ix_capture_jobs_result_recipe_id"), table_name="capture_jobs")
    op.drop_table("capture_jobs")
    op.drop_index("ix_recipes_deleted", table_name="recipes", postgresql_where=sa.text("deleted_at IS NOT NULL"))
    op.drop_index(op.f("ix_recipes_created_by"), table_name="recipes")
    op.drop_index(op.f("ix_recipes_cookbook_id_sync_version"), table_name="recipes")
    op.drop_table("recipes")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_invites_cookbook_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_media_uploader_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_identities_user_id"), table_name="identities")
    op.drop_table("identities")
    op.drop_index(op.f("ix_cookbooks_owner_id"), table_name="cookbooks")
    op.drop_table("cookbooks")
    op.drop_table("cart_items")
    op.drop_index(op.f("ix_users_deleted_requested_at"), table_name="users")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
