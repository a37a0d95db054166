"""The production entry point of the workers and the scheduler: celery --app kinspoon.worker"""

from celery.signals import setup_logging

from kinspoon.adapters.extractor import LocalExtractor
from kinspoon.adapters.media_store import DirectoryMediaStore
from kinspoon.covers.rendering import render_cover
from kinspoon.database import connect_database
from kinspoon.extraction.link import PageFetcher
from kinspoon.jobs.context import WorkerContext
from kinspoon.jobs.tasks import create_worker_app
from kinspoon.logs import configure_logging
from kinspoon.settings import ProductionSettings

settings = ProductionSettings()
context = WorkerContext(
    database=connect_database(settings),
    media_store=DirectoryMediaStore(settings.media_directory),
    extractor=LocalExtractor(PageFetcher()),
    render_cover=render_cover,
)
app = create_worker_app(settings, context)
setup_logging.connect(lambda **_: configure_logging(), weak=False)
