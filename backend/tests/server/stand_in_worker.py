"""A Celery entry point with stand-ins. Extraction blocks while the path that the pasted text names exists."""

from pathlib import Path

from dev.polling import wait_until
from dev.settings import load_settings
from dev.stand_ins import FixedExtractor, MemoryMediaStore, render_fixed_cover
from kinspoon.database import connect_database
from kinspoon.jobs.context import WorkerContext
from kinspoon.jobs.tasks import create_worker_app


class BlockingExtractor(FixedExtractor):
    def extract_from_text(self, text):
        wait_until(lambda: not Path(text).exists())
        return self.produce_outcome()


settings = load_settings()
context = WorkerContext(connect_database(settings), MemoryMediaStore(), BlockingExtractor(), render_fixed_cover)
app = create_worker_app(settings, context)
