import numpy as np
import pytest

from kinspoon.extraction.image import extract_from_images
from kinspoon.extraction.image.text_line import TextLine


@pytest.fixture(scope="session")
def extract_draft(tmp_path_factory):
    def save_and_extract(*images, **save_options):
        directory = tmp_path_factory.mktemp("pages")
        paths = [directory / f"{index}.jpg" for index in range(len(images))]
        for image, path in zip(images, paths, strict=True):
            image.save(path, **save_options)
        return extract_from_images(paths)

    return save_and_extract


@pytest.fixture(scope="session")
def list_rows():
    return lambda draft: [(row.quantity, row.unit, row.name.lower()) for row in draft.ingredients]


@pytest.fixture(scope="session")
def build_line():
    def build_level_line(left, right, row, x_height=10, start_probability=1):
        return TextLine(np.array([[left, row], [right, row]], float), x_height, start_probability=start_probability)

    return build_level_line
