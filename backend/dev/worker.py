"""The development entry point of the workers. Its fetcher may also reach the fixture pages on loopback."""

from dev.settings import load_settings
from kinspoon.adapters.extractor import LocalExtractor
from kinspoon.adapters.media_store import DirectoryMediaStore
from kinspoon.covers.rendering import render_cover
from kinspoon.database import connect_database
from kinspoon.extraction.link import PageFetcher
from kinspoon.jobs.context import WorkerContext
from kinspoon.jobs.tasks import create_worker_app

settings = load_settings()
context = WorkerContext(
    database=connect_database(settings),
    media_store=DirectoryMediaStore(settings.media_directory),
    extractor=LocalExtractor(PageFetcher(allow_loopback=True)),
    render_cover=render_cover,
)
app = create_worker_app(settings, context)
