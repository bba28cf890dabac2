actor: 演员
address: 地址
answer: 回答；答案 | person-raising-hand-light
art: 美术 | artist-palette
badminton: 羽毛球 | badminton
bag: 袋子；包
ball: 球；舞会 | soccer-ball
balloon: 气球 | balloon
basketball: 篮球 | basketball
bell: 铃 | bell
blackboard: 黑板
block: 积木；挡住；一大块
book: 书 | open-book
candle: 蜡烛 | candle
card: 卡片
cartoon: 动画片
case: 盒；套；情况；案子
champion: 冠军 | trophy
chess: 棋 | chess-pawn
chinese: 语文；中文；中国的
circle: 圆圈；圆形 | blue-circle
class: 班级；课
classroom: 教室
club: 社团；大棒
concert: 音乐会 | musical-score
crayon: 蜡笔 | crayon
desk: 书桌
diary: 日记 | notebook-with-decorative-cover
dictionary: 词典 | closed-book
difference: 不同；改变
doll: 玩具娃娃 | nesting-dolls
drum: 鼓 | drum
english: 英语；英国的 | input-latin-letters
film: 电影 | clapper-board
fireworks: 烟花 | fireworks
flag: 旗 | triangular-flag
flute: 长笛；笛子 | flute
football: 足球 | soccer-ball
fu: 夫（功夫的“夫”）；也用于人名
fun: 乐趣；有趣的
game: 游戏；比赛 | game-die
gift: 礼物 | wrapped-gift
glue: 胶水
goal: 进球；目标 | goal-net
grade: 年级
guitar: 吉他 | guitar
gym: 体育馆
hall: 大厅
hide-and-seek: 捉迷藏
history: 历史 | scroll
hobby: 爱好
homework: 家庭作业 | memo
idea: 主意 | light-bulb
ink: 墨水
invention: 发明 | light-bulb
joke: 玩笑 | face-with-tears-of-joy
kite: 风筝 | kite
kung: 功（功夫的“功”）
kung fu: 功夫 | martial-arts-uniform
lab: 实验室 | test-tube
language: 语言
lantern: 灯笼 | red-paper-lantern
lesson: 课；教训
letter: 信；字母 | envelope
library: 图书馆 | books
line: 线；一行；队伍
list: 清单 | clipboard
luck: 运气 | four-leaf-clover
magic: 魔法；神奇的 | magic-wand
map: 地图 | world-map
match: 比赛；火柴；配得上
maths: 数学 | abacus
medal: 奖牌 | sports-medal
memory: 回忆
middle school: 中学 | school
mistake: 错误 | cross-mark
model: 模型；榜样
monitor: 班长
music: 音乐 | musical-notes
note: 便条；笔记；音符 | spiral-notepad
notebook: 笔记本 | notebook
office: 办公室
packet: 小包
page: 页 | page-facing-up
paper: 纸 | page-facing-up
party: 聚会 | party-popper
password: 密码 | locked
pe: 体育课 | person-running-light
pen: 钢笔 | fountain-pen
pencil: 铅笔 | pencil
pencil case: 笔袋
photo: 照片 | framed-picture
piano: 钢琴 | musical-keyboard
picture: 图画 | framed-picture
playground: 操场 | playground-slide
poem: 诗 | scroll
postcard: 明信片
poster: 海报
present: 礼物 | wrapped-gift
primary: 小学的
prize: 奖品 | trophy
problem: 难题
project: 课题
puzzle: 拼图 | puzzle-piece
question: 问题 | red-question-mark
race: 比赛；赛跑；飞奔 | chequered-flag
rectangle: 长方形
red packet: 红包 | red-envelope
report: 报告
review: 复习
riddle: 谜语
robot: 机器人 | robot
rope: 绳子 | knot
rubber: 橡皮
rule: 规则；统治
ruler: 尺子；统治者
school: 学校 | school
schoolbag: 书包 | backpack
science: 科学 | microscope
scissors: 剪刀 | scissors
secret: 秘密 | shushing-face
sentence: 句子
shape: 形状
slide: 滑梯；滑动 | playground-slide
song: 歌曲；宋（国名、姓） | musical-note
speech: 演讲；讲话
sport: 体育运动 | sports-medal
square: 正方形；广场
stage: 舞台
stamp: 邮票；跺脚
story: 故事 | open-book
storybook: 故事书 | open-book
string: 细绳；弦；一串
subject: 科目
surprise: 惊讶；惊喜
swing: 秋千；摆动；挥动
table tennis: 乒乓球 | ping-pong
teddy: 玩具熊 | teddy-bear
tennis: 网球 | tennis
term: 学期
test: 考验；测验 | memo
timetable: 课程表
toy: 玩具 | teddy-bear
triangle: 三角形 | red-triangle
violin: 小提琴 | violin
volleyball: 排球 | volleyball
word: 话；单词；诺言
