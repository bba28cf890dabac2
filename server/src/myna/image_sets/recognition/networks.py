"""Runs the detection and recognition models that ship inside RapidOCR's wheel.

They run on ONNX Runtime directly, because RapidOCR's pipeline discards the probability map and the
character positions that line extraction needs.
"""

import importlib.util
import os
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np
import onnxruntime
from cv2.typing import MatLike

DETECTION_MODEL = "PP-OCRv6_det_small.onnx"
RECOGNITION_MODEL = "PP-OCRv6_rec_small.onnx"
DETECTION_LONG_EDGE = 960
DETECTION_STRIDE = 32
RECOGNITION_HEIGHT = 48
CTC_BLANK_INDEX = 0
# A worker recognizes one page per process, so its concurrency is what uses more cores.
THREAD_COUNT = 1


@dataclass(frozen=True)
class Character:
    text: str
    position: float
    """The horizontal centre, as a fraction of the crop's width."""
    confidence: float


def get_model_path(file_name: str) -> Path:
    spec = importlib.util.find_spec("rapidocr")
    if spec is None or spec.origin is None:
        raise ModuleNotFoundError("rapidocr, which provides the recognition models, is not installed")
    return Path(spec.origin).parent / "models" / file_name


def detect_text(image: MatLike) -> MatLike:
    """Return a downscaled map of the probability that each pixel is in the core of a text line."""
    height, width = image.shape[:2]
    scale = min(1, DETECTION_LONG_EDGE / max(height, width))
    size = [max(1, round(edge * scale / DETECTION_STRIDE)) * DETECTION_STRIDE for edge in (width, height)]
    return _run_model(DETECTION_MODEL, cv2.resize(image, size, interpolation=cv2.INTER_AREA)).squeeze(axis=0)


def recognize_characters(crop: MatLike) -> list[Character]:
    """Read `crop`, which holds one straight line of text, by greedy CTC decoding."""
    height, width = crop.shape[:2]
    size = (max(RECOGNITION_HEIGHT // 2, round(width * RECOGNITION_HEIGHT / height)), RECOGNITION_HEIGHT)
    interpolation = cv2.INTER_AREA if height > RECOGNITION_HEIGHT else cv2.INTER_CUBIC
    probabilities = _run_model(RECOGNITION_MODEL, cv2.resize(crop, size, interpolation=interpolation))
    indexes = probabilities.argmax(axis=1)
    alphabet = _load_alphabet()
    return [
        Character(alphabet[index], (step + 0.5) / len(indexes), float(probabilities[step, index]))
        for step, index in enumerate(indexes)
        if index != CTC_BLANK_INDEX and (step == 0 or index != indexes[step - 1])
    ]


def _run_model(file_name: str, image: MatLike) -> MatLike:
    session = _load_session(file_name)
    batch = (image.astype(np.float32) / 127.5 - 1).transpose(2, 0, 1)[np.newaxis]
    output: MatLike = session.run(None, {session.get_inputs()[0].name: batch})[0][0]
    return output


@cache
def _load_session(file_name: str) -> onnxruntime.InferenceSession:
    cv2.setNumThreads(THREAD_COUNT)
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = THREAD_COUNT
    return onnxruntime.InferenceSession(
        os.fspath(get_model_path(file_name)), options, providers=["CPUExecutionProvider"]
    )


@cache
def _load_alphabet() -> list[str]:
    metadata = _load_session(RECOGNITION_MODEL).get_modelmeta().custom_metadata_map
    return ["", *metadata["character"].splitlines(), " "]
