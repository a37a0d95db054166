"""A page image together with its mapping back to the uploaded image."""

from dataclasses import dataclass, replace
from typing import Self

import cv2
import numpy as np
from cv2.typing import MatLike

from kinspoon.extraction.draft import ImageRegion


@dataclass(frozen=True)
class Page:
    index: int
    gray: MatLike
    to_upload: MatLike
    """The homography from pixels of gray to fractions of the uploaded image's width and height."""

    @classmethod
    def from_upload(cls, index: int, gray: MatLike) -> Self:
        height, width = gray.shape
        return cls(index, gray, np.diag([1 / width, 1 / height, 1]))

    def apply_homography(self, homography: MatLike, width: int, height: int) -> Self:
        gray = cv2.warpPerspective(
            self.gray, homography, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
        )
        return replace(self, gray=gray, to_upload=self.to_upload @ np.linalg.inv(homography))

    def apply_rotation(self, degrees: float) -> Self:
        """Rotate counterclockwise, onto a canvas that holds the whole page."""
        size = np.array(self.gray.shape[::-1])
        rotation = cv2.getRotationMatrix2D((0, 0), degrees, 1)[:, :2]
        rotated_size = np.rint(np.abs(rotation) @ size)
        translation = (rotated_size - 1) / 2 - rotation @ (size - 1) / 2
        homography = np.vstack([np.column_stack([rotation, translation]), [0, 0, 1]])
        return self.apply_homography(homography, int(rotated_size[0]), int(rotated_size[1]))

    def compute_region(self, points: MatLike) -> ImageRegion:
        """Return the bounding box on the uploaded image of points, which are (x, y) rows on this page."""
        fractions = cv2.perspectiveTransform(points[None].astype(np.float64), self.to_upload)[0].clip(0, 1)
        (left, top), (width, height) = fractions.min(axis=0), np.ptp(fractions, axis=0)
        return ImageRegion(page_index=self.index, left=left, top=top, width=width, height=height)
