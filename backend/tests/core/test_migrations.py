from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from app.core.database import Base


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrated_schema_matches_the_models(context):
    async with context.engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []
