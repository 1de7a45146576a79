"""Fine-tunes the recognizer with CTC loss on the lines that drawDataset.ts drew."""

import argparse
import json
import random
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import Any, BinaryIO

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional as F

BLANK, UNREADABLE = 0, 1
# The first layers keep what they learned from real photos, which drawings can't teach.
FROZEN_LAYERS = 12
ATTENTION_HEADS = 8
BATCH_COLUMNS = 1800
BATCHES_PER_UPDATE = 6
WARM_UP_UPDATES = 30
MOMENTUM = 0.95

Batch = tuple[Tensor, list[list[int]]]


class FrozenDepthwise(torch.autograd.Function):
    """Back-propagates by a second convolution: on a CPU, PyTorch's own way is slow."""

    @staticmethod
    def forward(ctx: Any, x: Tensor, weight: Tensor, bias: Tensor) -> Tensor:
        ctx.flipped = weight.flip(2, 3)
        return F.conv2d(x, weight, bias, padding="same", groups=len(bias))

    @staticmethod
    def backward(ctx: Any, grad: Tensor) -> tuple[Tensor, None, None]:
        groups = len(ctx.flipped)
        return F.conv2d(grad, ctx.flipped, padding="same", groups=groups), None, None


class Layer(nn.Module):
    """A folded layer and a trainable change to it, relative to each filter's size."""

    def __init__(self, spec: dict[str, Any]) -> None:
        super().__init__()
        self.filters = torch.tensor(spec.pop("filters"), dtype=torch.float32)
        self.biases = torch.tensor(spec.pop("biases"), dtype=torch.float32)
        self.spec = spec
        self.rms = self.filters.square().mean(1, keepdim=True).sqrt()
        self.filter_delta = nn.Parameter(torch.zeros_like(self.filters))
        self.bias_delta = nn.Parameter(torch.zeros_like(self.biases))

    def forward(self, x: Tensor) -> Tensor:
        spec, bias = self.spec, self.biases + self.bias_delta
        weight = self.filters.addcmul(self.rms, self.filter_delta)
        if spec["kind"] == "norm":
            x = F.layer_norm(x.movedim(1, 3), bias.shape, weight[:, 0], bias)
            return x.movedim(3, 1)
        weight = weight.view(len(bias), *spec["kernel"], -1).movedim(3, 1)
        groups = len(bias) if spec["kind"] == "depthwise" else 1
        if groups > 1 and x.requires_grad:
            x = FrozenDepthwise.apply(x, weight, bias)
            if spec["stride"] != [1, 1]:
                x = F.avg_pool2d(x, 1, spec["stride"])
        else:
            padding = [side // 2 for side in spec["kernel"]]
            x = F.conv2d(x, weight, bias, spec["stride"], padding, groups=groups)
        match spec["activation"]:
            case "hardSwish":
                return torch.add(spec["shift"], F.hardswish(x), alpha=spec["gain"])
            case "swish":
                return F.silu(x)
            case "relu":
                return F.relu(x)
            case "gate":
                return x.clamp(0, 1)
        return x

    @torch.no_grad()
    def delta_bytes(self) -> bytes:
        """The change as applyDelta in build/recognizerWeights.ts reads it."""
        delta = self.rms * self.filter_delta
        scale = (delta.abs().amax(1, keepdim=True) / 127).clamp_min(1e-12)
        floats = torch.cat([self.bias_delta[:, None], scale], 1).view(torch.int8)
        levels = (delta / scale).round().to(torch.int8)
        return torch.cat([floats, levels], 1).numpy().tobytes()

    @torch.no_grad()
    def read_delta(self, file: BinaryIO) -> None:
        outputs, inputs = self.filters.shape
        data = bytearray(file.read(outputs * (8 + inputs)))
        rows = torch.frombuffer(data, dtype=torch.int8).view(outputs, -1)
        bias, scale = rows[:, :8].contiguous().view(torch.float32).unbind(1)
        self.bias_delta.copy_(bias)
        delta = rows[:, 8:] * scale[:, None]
        self.filter_delta.copy_(delta / self.rms.clamp_min(1e-12))


def log_probabilities(layers: nn.Sequential, images: Tensor) -> Tensor:
    """The graph of src/text/network/recognizer.ts. Gives steps x lines x classes."""
    remaining = iter(layers)

    def apply(x: Tensor, count: int = 1) -> Tensor:
        for _ in range(count):
            x = next(remaining)(x)
        return x

    def excite(x: Tensor) -> Tensor:
        return x * apply(x.mean((2, 3), keepdim=True), 2)

    x = images.movedim(3, 1) / 127.5 - 1
    x = apply(excite(apply(excite(apply(x, 22)), 2)), 5)
    features = F.avg_pool2d(x, (x.shape[2], 2))
    x = apply(features, 2)
    for _ in range(2):
        qkv = apply(x, 2)[:, :, 0].unflatten(1, (3, ATTENTION_HEADS, -1))
        attended = F.scaled_dot_product_attention(*qkv.mT.float().unbind(1))
        x = x + apply(attended.mT.flatten(1, 2)[:, :, None])
        x = x + apply(x, 3)
    x = apply(torch.cat([features, apply(x, 2)], 1), 3)
    return x[:, :, 0].permute(2, 0, 1).log_softmax(2)


def batch_loss(layers: nn.Sequential, batch: Batch) -> Tensor:
    images, labels = batch
    scores = log_probabilities(layers, images)
    steps, lengths = [len(scores)] * len(labels), [len(label) for label in labels]
    targets = torch.tensor([c for label in labels for c in label], dtype=torch.long)
    ctc = F.ctc_loss(scores, targets, steps, lengths, BLANK, "none", zero_infinity=True)
    # CTC would settle for one step, but the whole line should lose its confidence.
    every_step = -0.1 * scores[:, :, UNREADABLE].sum(0)
    unreadable = torch.tensor([label == [UNREADABLE] for label in labels])
    return torch.where(unreadable, every_step, ctc).sum() / sum(steps)


def batches(dataset: Path, seed: int) -> Iterator[Batch]:
    """Shuffled batches of equally wide lines, without end."""
    rng = random.Random(seed)
    by_width: dict[int, list[tuple[np.ndarray, list[int]]]] = {}
    for index in sorted(dataset.glob("lines-*.json")):
        pixels = np.memmap(index.with_suffix(".bin"), mode="r")
        for line in json.loads(index.read_text()):
            image = np.ndarray(line["shape"], np.uint8, pixels, line["offset"])
            by_width.setdefault(image.shape[1], []).append((image, line["classes"]))
    while True:
        epoch = []
        for width, lines in by_width.items():
            rng.shuffle(lines)
            size = round(BATCH_COLUMNS / width)
            epoch += [lines[at - size : at] for at in range(size, len(lines), size)]
        rng.shuffle(epoch)
        for lines in epoch:
            images, labels = zip(*lines, strict=True)
            yield torch.from_numpy(np.stack(images)), list(labels)


def orthogonalized(gradient: Tensor, momentum: Tensor) -> Tensor:
    """Muon's step, sized like Adam's. PyTorch's own needs a CPU with bfloat16."""
    x = gradient.lerp(momentum.lerp_(gradient, 1 - MOMENTUM), MOMENTUM)
    tall = x.shape[0] > x.shape[1]
    x = (x.T if tall else x) / x.norm().clamp_min(1e-7)
    for _ in range(5):  # Newton-Schulz iterations
        gram = x @ x.T
        x = x.addmm(gram.addmm(gram, gram, beta=-4.775, alpha=2.0315), x, beta=3.4445)
    return 0.2 * max(x.shape) ** 0.5 * (x.T if tall else x)


def set_up_thread() -> None:
    # Threads take whole batches, which scales better than sharing out each operation.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)


def train(dataset: Path, output: Path, options: argparse.Namespace) -> None:
    updates, rate = options.updates, options.rate
    set_up_thread()
    specs = json.loads((dataset / "base.json").read_text())
    layers = nn.Sequential(*map(Layer, specs))
    if options.resume:
        with options.resume.open("rb") as file:
            for layer in layers:
                layer.read_delta(file)
    layers[:FROZEN_LAYERS].requires_grad_(False)
    # On a CPU, the depthwise filters' gradients would take longer than all the rest.
    for layer in layers:
        if layer.spec["kind"] == "depthwise":
            layer.requires_grad_(False)
    trained = [p for p in layers.parameters() if p.requires_grad]
    dense = [p for p in trained[:-2] if p.squeeze().ndim == 2]
    others = [p for p in trained[:-2] if p.squeeze().ndim == 1]
    momenta = [torch.zeros_like(p) for p in dense]
    classifier = {"params": layers[-1].parameters(), "lr": 8 * rate}
    optimizers = [
        torch.optim.SGD(dense, rate),
        torch.optim.Adam([{"params": others}, classifier], rate / 4, fused=True),
    ]

    def warm_up_and_decay(update: int) -> float:
        return min((update + 1) / WARM_UP_UPDATES, 1 - update / updates)

    def gradients(batch: Batch) -> tuple[Tensor, ...]:
        loss = batch_loss(layers, batch) / BATCHES_PER_UPDATE
        return loss.detach(), *torch.autograd.grad(loss, trained)

    schedule = torch.optim.lr_scheduler.LambdaLR
    schedules = [schedule(optimizer, warm_up_and_decay) for optimizer in optimizers]
    source, losses = batches(dataset, options.seed), []
    with ThreadPoolExecutor(options.threads, initializer=set_up_thread) as pool:
        for update in range(1, updates + 1):
            work = [next(source) for _ in range(BATCHES_PER_UPDATE)]
            loss, *totals = map(sum, zip(*pool.map(gradients, work), strict=True))
            for parameter, total in zip(trained, totals, strict=True):
                parameter.grad = total
            nn.utils.clip_grad_norm_(trained, 1.0)
            steps = pool.map(orthogonalized, [p.grad for p in dense], momenta)
            for parameter, step in zip(dense, steps, strict=True):
                parameter.grad = step
            for each in [*optimizers, *schedules]:
                each.step()
            losses.append(float(loss))
            if update % 50 == 0 or update == updates:
                print(f"Update {update}: loss {np.mean(losses[-50:]):.4f}", flush=True)
                output.write_bytes(b"".join(layer.delta_bytes() for layer in layers))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset", type=Path)
    parser.add_argument("output", type=Path)
    parser.add_argument("--updates", type=int, default=6000)
    parser.add_argument("--rate", type=float, default=0.004)
    parser.add_argument("--threads", type=int, default=3)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--resume", type=Path, help="the output of an earlier run")
    arguments = parser.parse_args()
    train(arguments.dataset, arguments.output, arguments)
