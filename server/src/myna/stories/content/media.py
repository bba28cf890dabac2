"""Checks the audio and video that an editor supplies for a story."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from pathlib import Path

from myna.content.context import ContentContext
from myna.content.problems import Location
from myna.content.recordings import read_recording, read_recordings
from myna.media.recordings import Recording
from myna.media.storage import PUBLIC_PREFIX
from myna.media.types import Voice
from myna.stories.content.schemas import StoryEntry

_VIDEO_DIRECTORY = f"{PUBLIC_PREFIX}story-videos"


@dataclass(frozen=True)
class EditorMedia:
    recordings: dict[Voice, Recording] = field(default_factory=dict)
    video_name: str | None = None
    """The video's name in media storage. Its audio track is then the recording of both voices."""


def read_editor_media(
    context: ContentContext, entry: StoryEntry, sentences: Sequence[str], location: Location
) -> EditorMedia:
    if entry.video is None:
        return EditorMedia(read_recordings(context, entry.recordings, sentences, location))
    if entry.recordings:
        context.add_error(location, "A story has either 'video' or 'recordings', not both")

    video_name = context.add_media_file(entry.video.file, _VIDEO_DIRECTORY, location)
    if video_name is None:
        return EditorMedia()
    if not _is_playable_video(context.media_files[video_name]):
        context.add_error(location, f"{entry.video.file} must be an .mp4 file with H.264 video and AAC audio")
        return EditorMedia()
    recording = read_recording(context, entry.video, sentences, location)
    return EditorMedia({"male": recording, "female": recording}, video_name) if recording else EditorMedia()


def _is_playable_video(path: Path) -> bool:
    """The file is served as it is, so it needs the codecs that every phone decodes."""
    # Imported on use, so that content without video is read without FFmpeg.
    import av

    if path.suffix.lower() != ".mp4":
        return False
    try:
        with av.open(path) as container:
            codec_names = {stream.cctx.name for stream in container.streams if stream.cctx}
            return {"h264", "aac"} <= codec_names
    except av.FFmpegError:
        return False
